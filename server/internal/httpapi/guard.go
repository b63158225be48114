package httpapi

import (
	"context"
	"net/http"
	"slices"
	"strings"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"machan/server/internal/api"
	"machan/server/internal/apperror"
	"machan/server/internal/auth"
	"machan/server/internal/contract"
)

const (
	sessionKey       = "session"
	clientAddressKey = "clientAddress"
)

// guardOperation applies what openapi.yaml states about a route: authentication, roles, the body
// limit and the schemas. No body is read before its sender is known.
func (s *Server) guardOperation(c *gin.Context) {
	operation := s.Contract.Operations[c.Request.Method+" "+c.FullPath()]
	c.Set(clientAddressKey, c.ClientIP())
	err := s.authorize(c, operation)
	if err == nil {
		err = s.validate(c, operation)
	}
	if err != nil {
		s.writeError(c, err)
	}
}

func (s *Server) authorize(c *gin.Context, operation *contract.Operation) error {
	if operation.IsPublic {
		return nil
	}
	scheme, token, _ := strings.Cut(c.GetHeader("Authorization"), " ")
	if !strings.EqualFold(scheme, "Bearer") {
		return apperror.New(api.ErrorCodeUnauthorized, "the Authorization header holds no bearer token")
	}
	session, err := s.Auth.Authenticate(c.Request.Context(), token)
	if err != nil {
		return err
	}
	c.Set(sessionKey, session)
	if session.MustChangePassword && !operation.AllowsTemporaryPassword {
		return apperror.New(api.ErrorCodePasswordChangeRequired, "the temporary password must be changed first")
	}
	if !slices.Contains(operation.Roles, session.Role) {
		return apperror.New(api.ErrorCodeForbidden, "role %s may not call this operation", session.Role)
	}
	return nil
}

func (s *Server) validate(c *gin.Context, operation *contract.Operation) error {
	if c.Request.ContentLength > operation.MaxBodyBytes {
		return &http.MaxBytesError{Limit: operation.MaxBodyBytes}
	}
	c.Request.Body = http.MaxBytesReader(c.Writer, c.Request.Body, operation.MaxBodyBytes)
	pathParameters := make(map[string]string, len(c.Params))
	for _, parameter := range c.Params {
		pathParameters[parameter.Key] = parameter.Value
	}
	return s.Contract.ValidateRequest(c.Request, operation, pathParameters)
}

func getSession(ctx context.Context) auth.Session {
	session, _ := ctx.Value(sessionKey).(auth.Session)
	return session
}

func getCaller(ctx context.Context) api.User { return getSession(ctx).User }

func getCallerID(ctx context.Context) *uuid.UUID { return new(getCaller(ctx).ID) }

func getClientAddress(ctx context.Context) string {
	address, _ := ctx.Value(clientAddressKey).(string)
	return address
}
