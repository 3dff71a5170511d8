version: '2'
linters:
  enable:
    - bodyclose
    - errorlint
    - misspell
    - nilerr
    - unconvert
    - unparam
  exclusions:
    presets: [std-error-handling]
    rules:
      # These functions of providerclient close the body of the response that they get.
      - linters: [bodyclose]
        source: '(Decode\[.+\]|ReadPDF|RequireNoContent)\(|a\.client\.Publish'
formatters:
  enable: [gofmt]
