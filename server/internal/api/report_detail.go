package api

// ReportDetail embeds the two parts of its schema, which the generator would flatten into a
// struct that no Report converts to.
type ReportDetail struct {
	Report
	ReportActivity
}
