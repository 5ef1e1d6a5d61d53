version: '2'
run:
  allow-parallel-runners: true
linters:
  default: standard
  enable:
    - bodyclose
    - copyloopvar
    - depguard
    - errorlint
    - misspell
    - nilerr
    - nilnil
    - nolintlint
    - revive
    - rowserrcheck
    - sqlclosecheck
    - unconvert
    - usestdlibvars
    - usetesting
  settings:
    depguard:
      rules:
        domain:
          files:
            - '**/internal/**'
            - '!**/internal/api/**'
            - '!**/internal/application/**'
            - '!**/internal/openapi/**'
          deny:
            - pkg: github.com/gofiber
              desc: only the api and application packages depend on the web framework
    nolintlint:
      require-explanation: true
      require-specific: true
  exclusions:
    presets:
      - std-error-handling
formatters:
  enable:
    - gofmt
    - goimports
  settings:
    goimports:
      local-prefixes:
        - riverpost/server
issues:
  max-issues-per-linter: 0
  max-same-issues: 0
