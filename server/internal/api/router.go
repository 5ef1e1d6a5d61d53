package api

import (
	"regexp"
	"slices"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/gofiber/fiber/v2"

	"riverpost/server/internal/openapi"
)

var routeParameterPattern = regexp.MustCompile(`:(\w+)`)

// registerOperations registers each generated handler behind the middleware of its operation, so
// that none is reachable without authorization.
func registerOperations(app *fiber.App, document *openapi3.T, options Options) {
	var collector routeCollector
	openapi.RegisterHandlers(&collector, openapi.NewStrictHandler(options.Handlers, nil))
	// Fiber uses the first route that matches. "{" sorts after letters, so /a/export precedes /a/{id}.
	slices.SortFunc(collector.routes, func(a, b route) int { return strings.Compare(a.openAPIPath, b.openAPIPath) })

	limitSignIns := newSignInLimiter(options.TrustedProxies)
	for _, route := range collector.routes {
		middleware := listMiddleware(newOperation(document, route.method, route.openAPIPath), options, limitSignIns)
		app.Add(route.method, route.fiberPath, append(middleware, route.handlers...)...)
	}
}

type route struct {
	method      string
	fiberPath   string
	openAPIPath string
	handlers    []fiber.Handler
}

// routeCollector implements the methods of fiber.Router that the generated code calls.
type routeCollector struct {
	fiber.Router
	routes []route
}

func (r *routeCollector) Get(path string, handlers ...fiber.Handler) fiber.Router {
	return r.Add(fiber.MethodGet, path, handlers...)
}

func (r *routeCollector) Post(path string, handlers ...fiber.Handler) fiber.Router {
	return r.Add(fiber.MethodPost, path, handlers...)
}

func (r *routeCollector) Put(path string, handlers ...fiber.Handler) fiber.Router {
	return r.Add(fiber.MethodPut, path, handlers...)
}

func (r *routeCollector) Patch(path string, handlers ...fiber.Handler) fiber.Router {
	return r.Add(fiber.MethodPatch, path, handlers...)
}

func (r *routeCollector) Delete(path string, handlers ...fiber.Handler) fiber.Router {
	return r.Add(fiber.MethodDelete, path, handlers...)
}

func (r *routeCollector) Add(method, path string, handlers ...fiber.Handler) fiber.Router {
	openAPIPath := routeParameterPattern.ReplaceAllString(path, "{$1}")
	r.routes = append(r.routes, route{method: method, fiberPath: path, openAPIPath: openAPIPath, handlers: handlers})
	return r
}
