package contract

import (
	"time"

	"machan/server/internal/apperror"
)

const maxPeriodDays = 366

// ValidatePeriod applies the date range limit, which a schema cannot express.
func ValidatePeriod(from, to time.Time) error {
	if length := to.Sub(from); length <= 0 || length > maxPeriodDays*24*time.Hour {
		return apperror.InvalidField("to", "must be after from, by at most %d days", maxPeriodDays)
	}
	return nil
}

// NormalizeTime returns a client's time as PostgreSQL returns it. It rejects a time whose UTC year
// has no RFC 3339 form, because no response could then hold it.
func NormalizeTime(field string, value time.Time) (time.Time, error) {
	value = value.UTC().Truncate(time.Microsecond)
	if value.Year() < 1 || value.Year() > 9999 {
		return value, apperror.InvalidField(field, "year %d is outside 1 to 9999", value.Year())
	}
	return value, nil
}
