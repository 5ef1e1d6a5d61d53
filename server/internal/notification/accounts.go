package notification

import (
	"context"

	"riverpost/server/internal/user"
)

// AnnounceAccount tells the admins about a new account. Only one that awaits approval notifies them.
func (n *Notifier) AnnounceAccount(ctx context.Context, account user.User) error {
	resources := []Resource{ResourceAdminUsers, ResourceAdminSummary}
	if !account.IsApprovalPending {
		return n.Refresh(ctx, ToAdmins(), resources...)
	}
	return n.Notify(ctx, Message{
		Recipients:    ToAdmins(),
		Kind:          KindMembershipRequested,
		Body:          account.GetName(),
		Route:         "/admin/users/" + account.ID.String(),
		SubjectUserID: &account.ID,
		Resources:     resources,
	})
}

// RefreshCommunity makes every device reload the community's settings, and the resources whose
// visibility depends on the membership policy.
func (n *Notifier) RefreshCommunity(ctx context.Context) error {
	return n.Refresh(ctx, ToEveryone(), append([]Resource{ResourceCommunity}, AccessResources...)...)
}
