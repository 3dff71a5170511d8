// Package oapi holds the models generated from api/openapi.yaml. Its
// subpackages hold the generated Gin server interface and the HTTP client.
package oapi

//go:generate go tool oapi-codegen -config config.yaml ../../api/openapi.yaml
//go:generate go tool oapi-codegen -config ginserver/config.yaml ../../api/openapi.yaml
//go:generate go tool oapi-codegen -config client/config.yaml ../../api/openapi.yaml
