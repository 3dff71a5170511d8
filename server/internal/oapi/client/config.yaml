package: client
output: client/client.gen.go
generate:
  client: true
additional-imports:
  - { package: sheaf/server/internal/oapi, alias: . }
output-options:
  name-normalizer: ToCamelCaseWithInitialisms
