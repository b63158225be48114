.phone {
  display: flex;
  flex: 1;
  min-width: 0;
}
.control-panel {
  position: fixed;
  z-index: 1;
  top: 0;
  right: 25%;
  max-height: 100%;
  overflow: auto;
  box-sizing: border-box;
  padding: 0 8px;
  background: #f5f7f8;
  font:
    13px/1.4 system-ui,
    sans-serif;
}
.control-panel[open] {
  right: 0;
  width: 320px;
  padding: 12px 16px;
}
.control-panel summary {
  cursor: pointer;
  font-weight: 700;
}
.control-panel label {
  display: flex;
  align-items: center;
  justify-content: space-between;
  margin-top: 8px;
}
.control-panel :is(select, input) {
  box-sizing: border-box;
  width: 130px;
  padding: 4px;
}
.control-panel h2 {
  margin: 16px 0 0;
  font-size: inherit;
}
.control-panel p {
  margin: 4px 0;
  color: #4b5563;
  white-space: pre-wrap;
}
.control-panel button {
  width: 100%;
  margin-top: 4px;
  padding: 8px;
  text-align: left;
}

/* On a wide screen the body is the phone. Its transform keeps the app's modals inside it. */
@media (min-width: 800px) {
  html {
    overflow: hidden;
    background: #e3e7e3;
  }
  html > body {
    width: 390px;
    max-height: 844px;
    margin-left: calc(50% - 370px);
    overflow: visible;
    transform: translateZ(0);
  }
  .phone {
    overflow: hidden;
  }
  .control-panel,
  .control-panel[open] {
    right: auto;
    left: 414px;
    white-space: nowrap;
  }
  .control-panel button {
    white-space: normal;
  }
}
