package: api
output: api.gen.go
generate:
  models: true
  gin-server: true
  strict-server: true
compatibility:
  always-prefix-enum-values: true
output-options:
  name-normalizer: ToCamelCaseWithInitialisms
  additional-initialisms: [IDs, CSV, KML, INR, IOS, SHA256, UTC]
  prefer-skip-optional-pointer-on-container-types: true
  skip-prune: true
  exclude-schemas: [ReportDetail, WildlifeContent, SeizureContent, FireContent]
  overlay:
    path: overlay.yaml
