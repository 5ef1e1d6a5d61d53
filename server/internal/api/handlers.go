package api

// Handlers implements openapi.StrictServerInterface with one handler per resource.
type Handlers struct {
	HealthHandler
	AuthHandler
	ProfileHandler
	CommunityHandler
	FileHandler
	FeedHandler
	LikeHandler
	AdminItemHandler
	GroupHandler
	DeviceHandler
	NotificationHandler
	LiveHandler
	FormHandler
	SubmissionHandler
	ReviewHandler
	TicketHandler
	AdminThreadHandler
	DocumentHandler
	RecordHandler
	EmergencyHandler
	CheckInHandler
	UserHandler
	RosterHandler
	AuditHandler
	PrivacyHandler
	AdminHomeHandler
}
