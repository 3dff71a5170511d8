package: ginserver
output: ginserver/ginserver.gen.go
generate:
  gin-server: true
  strict-server: true
additional-imports:
  - { package: sheaf/server/internal/oapi, alias: . }
output-options:
  name-normalizer: ToCamelCaseWithInitialisms
