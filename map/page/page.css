html,
body,
main {
  height: 100%;
  margin: 0;
  overflow: hidden;
  outline: none;
  -webkit-touch-callout: none;
  user-select: none;
}
