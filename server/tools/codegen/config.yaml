package: openapi
output: internal/openapi/openapi.gen.go
generate:
  models: true
  fiber-server: true
  strict-server: true
compatibility:
  always-prefix-enum-values: true
output-options:
  name-normalizer: ToCamelCaseWithInitialisms
  additional-initialisms: [IDs, MIME, CSV]
  # Keeps the types of schemas that no operation refers to, such as WebSocket messages.
  skip-prune: true
