package user

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"riverpost/server/internal/apperror"
	"riverpost/server/internal/database"
)

// ActiveAdminCondition is the SQL condition for a row of users that can act as an admin.
const ActiveAdminCondition = "(users.role = 'admin' AND users.suspended_at IS NULL)"

// ErrLastAdmin is returned for a change that would leave no active admin.
var ErrLastAdmin = apperror.Conflict("last_admin", "the last active admin cannot be demoted, suspended or deleted")

// RequireAnotherAdmin returns ErrLastAdmin if userID is the only active admin. Call it in the
// transaction that demotes, suspends or deletes userID: its lock keeps two admins from removing
// each other concurrently.
func RequireAnotherAdmin(ctx context.Context, db *database.DB, userID uuid.UUID) error {
	if err := db.Lock(ctx, "admins"); err != nil {
		return err
	}
	var adminIDs []uuid.UUID
	err := db.Session(ctx).Model(&User{}).Where(ActiveAdminCondition).Limit(2).Pluck("id", &adminIDs).Error
	if err != nil {
		return fmt.Errorf("list active admins: %w", err)
	}
	if len(adminIDs) == 1 && adminIDs[0] == userID {
		return ErrLastAdmin
	}
	return nil
}
