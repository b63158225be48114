@page {
  size: A4;
  margin: 14mm;

  @bottom-right {
    content: "Page " counter(page) " of " counter(pages);
    font: 9pt sans-serif;
  }
}

.page {
  width: 210mm;
  max-width: 100%;
  margin: 0 auto 32px;
}

.sheet {
  min-height: 297mm;
  padding: 14mm;
  background: var(--machan-cardBackground);
  box-shadow: 0 4px 24px rgb(0 0 0 / 15%);
  color: var(--machan-text);
  color-scheme: light;
  font-size: 9.5pt;
  print-color-adjust: exact;
}

.sheet h2 {
  margin: 14px 0 8px;
  padding-bottom: 2px;
  border-bottom: 1px solid var(--machan-controlBorder);
  font-size: 8.5pt;
  letter-spacing: 0.06em;
  text-transform: uppercase;
  break-after: avoid;
}

.sheet table {
  width: 100%;
  border-collapse: collapse;
}

.sheet :is(th, td) {
  padding: 3px 10px 3px 0;
  border-bottom: 1px solid var(--machan-divider);
  text-align: left;
  vertical-align: top;
}

.sheet :is(tr, footer) {
  break-inside: avoid;
}

.checksum {
  font-family: var(--mantine-font-family-monospace);
  font-size: 8pt;
  overflow-wrap: anywhere;
}

.signature {
  margin-top: 52px;
  border-top: 1px solid var(--machan-text);
}

@media print {
  :root:has(.page) {
    color-scheme: light;
  }

  body:has(.page) {
    background: none;
  }

  .toolbar {
    display: none !important;
  }

  .page {
    width: auto;
    margin: 0;
  }

  .sheet {
    min-height: 0;
    padding: 0;
    box-shadow: none;
  }
}
