.page {
  display: grid;
  min-height: 100dvh;
  padding: 24px;
  place-items: center;
  background: linear-gradient(
    135deg,
    var(--machan-summaryGradientStart),
    var(--machan-summaryGradientEnd)
  );
}

.card {
  width: min(440px, 100%);
  overflow: hidden;
  border-radius: var(--mantine-radius-xl);
  background: linear-gradient(var(--machan-cardBackground) 55%, var(--machan-brandTint));
  box-shadow: 0 24px 60px rgb(0 0 0 / 35%);
}

.illustration {
  display: block;
  width: 100%;
}
