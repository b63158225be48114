package alerts

import (
	"context"

	"machan/server/internal/api"
	"machan/server/internal/database"
)

func (s *Service) recordGatewayResult(ctx context.Context, platform api.PushPlatform, sendErr error) error {
	db := s.DB.WithContext(ctx)
	if sendErr == nil {
		return db.Exec(`
			INSERT INTO push_gateways (platform, last_success_at) VALUES (?, now())
			ON CONFLICT (platform) DO UPDATE SET last_success_at = now()`, platform).Error
	}
	return db.Exec(`
		INSERT INTO push_gateways (platform, last_failure_at, last_error) VALUES (?, now(), left(?, 300))
		ON CONFLICT (platform) DO UPDATE SET last_failure_at = now(), last_error = excluded.last_error`,
		platform, sendErr.Error()).Error
}

// ListPushHealth returns the state of each gateway, judged by its latest delivery.
func (s *Service) ListPushHealth(ctx context.Context) (gateways []api.PushHealth, err error) {
	err = s.DB.WithContext(ctx).Raw(`
		SELECT *, (
			SELECT count(*) FROM sessions JOIN users ON users.id = user_id
			WHERE push_platform = platform AND push_token IS NOT NULL AND active) AS device_count
		FROM unnest(?::text[]) AS platform LEFT JOIN push_gateways USING (platform) ORDER BY platform`,
		database.Array([]api.PushPlatform{api.PushPlatformAndroid, api.PushPlatformIOS})).Find(&gateways).Error
	for index, gateway := range gateways {
		gateways[index].State = s.getPushState(gateway)
	}
	return gateways, err
}

func (s *Service) getPushState(gateway api.PushHealth) api.PushState {
	switch {
	case s.Senders[gateway.Platform] == nil:
		return api.PushStateNotConfigured
	case gateway.LastFailureAt != nil && (gateway.LastSuccessAt == nil || gateway.LastFailureAt.After(*gateway.LastSuccessAt)):
		return api.PushStateFailing
	case gateway.LastSuccessAt != nil:
		return api.PushStateWorking
	default:
		return api.PushStateUnused
	}
}
