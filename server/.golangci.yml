version: "2"
linters:
  default: standard
  enable:
    - bodyclose
    - dupl
    - errorlint
    - gocritic
    - gosec
    - nilerr
    - noctx
    - nolintlint
    - revive
    - rowserrcheck
    - sqlclosecheck
    - testifylint
    - unconvert
    - unparam
  settings:
    testifylint:
      # Helpers that run in goroutines must use assert.
      disable: [require-error]
  exclusions:
    presets: [common-false-positives, std-error-handling]
    rules:
      - path: internal/httpapi/
        # openapi.yaml documents the handlers.
        text: "exported method Server\\."
      - path: (_test\.go|^internal/test|^tools/)
        linters: [gosec]
formatters:
  enable: [gofmt, goimports]
  settings:
    goimports:
      local-prefixes: [machan/server]
issues:
  max-same-issues: 0
  max-issues-per-linter: 0
