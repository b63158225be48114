overlay: 1.0.0
info:
  title: Adjustments for the Go types only; requests are validated against the unchanged document
  version: 1.0.0
actions:
  - target: $.components.schemas['ReportInput','Report','ReportDetail'].oneOf
    description: A generated union marshals eight times slower than a struct with raw details.
    remove: true
  - target: $.components.schemas.ReportInput.discriminator
    remove: true
  - target: $.components.schemas['ReportInputFields','ReportFields']
    update:
      required: [type, details]
      properties:
        type: { $ref: "#/components/schemas/ReportType" }
        details: { type: object, x-go-type: json.RawMessage }
  - target: $.paths.*.*.responses.default
    description: Handlers return errors, which one function turns into responses.
    remove: true
  - target: $.components.schemas.ReportInputFields.properties['lowAccuracy','locationEdited','locationMocked','notes']
    description: An absent value means the zero value.
    update:
      x-go-type-skip-optional-pointer: true
  - target: $.components.schemas['AuditEvent','Alert','HotspotVerification'].properties['details','parameters','hotspotIds']
    description: These fields are stored in jsonb columns.
    update:
      x-oapi-codegen-extra-tags: { gorm: "serializer:json" }
