package notification

// Resource names server data that the app caches. Each value is the first
// element of the app's query keys for that data.
type Resource string

// Resources that a refresh event can name.
const (
	ResourceFeed             Resource = "feed"
	ResourceItem             Resource = "item"
	ResourceLikes            Resource = "likes"
	ResourceNotifications    Resource = "notifications"
	ResourceMe               Resource = "me"
	ResourceCommunity        Resource = "community"
	ResourceForms            Resource = "forms"
	ResourceSubmissions      Resource = "submissions"
	ResourceDocumentRequests Resource = "documentRequests"
	ResourceTickets          Resource = "tickets"
	ResourceAdminThreads     Resource = "adminThreads"
	ResourceAdminItems       Resource = "adminItems"
	ResourceAdminForms       Resource = "adminForms"
	ResourceAdminSubmissions Resource = "adminSubmissions"
	ResourceAdminDocuments   Resource = "adminDocuments"
	ResourceAdminUsers       Resource = "adminUsers"
	ResourceGroups           Resource = "groups"
	ResourceEmergencies      Resource = "emergencies"
	ResourceCheckIns         Resource = "checkIns"
	ResourceAuditEvents      Resource = "auditEvents"
	ResourceAdminSummary     Resource = "adminSummary"
)

// AccessResources lists what depends on a user's groups, role and approval.
var AccessResources = []Resource{
	ResourceMe, ResourceFeed, ResourceItem, ResourceLikes, ResourceForms, ResourceNotifications,
}
