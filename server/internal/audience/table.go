package audience

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"riverpost/server/internal/apperror"
	"riverpost/server/internal/database"
	"riverpost/server/internal/user"
)

// Table describes a table whose rows have an audience. The names must not come from a request.
type Table struct {
	// Name is the table with the columns id and audience, such as "items".
	Name string
	// GroupTable is the join table with the columns ForeignKey and group_id, such as "item_groups".
	GroupTable string
	// ForeignKey is the column of GroupTable that refers to Name, such as "item_id".
	ForeignKey string
}

// BuildVisibleCondition returns the SQL condition for the rows of t that viewer may see.
func (t Table) BuildVisibleCondition(viewer Viewer) clause.Expr {
	// OFFSET 0 keeps EXISTS an index lookup per row. Without it, PostgreSQL may first hash every
	// row of the viewer's groups, even to fill one page.
	condition := fmt.Sprintf(
		"(%[1]s.audience IN ? OR (%[1]s.audience = 'groups' AND EXISTS "+
			"(SELECT FROM %[2]s WHERE %[2]s.%[3]s = %[1]s.id AND %[2]s.group_id = ANY(?) OFFSET 0)))",
		t.Name, t.GroupTable, t.ForeignKey)
	return gorm.Expr(condition, viewer.Audiences, viewer.GroupIDs)
}

// ReplaceGroups stores the groups of selection for the row with rowID. Call it in the transaction
// that writes the row's audience column. It returns an error for the field "groupIds" if the
// audience is Groups and the list is empty or contains an unknown group.
func (t Table) ReplaceGroups(ctx context.Context, db *database.DB, rowID uuid.UUID, selection Selection) error {
	if selection.Audience == Groups && len(selection.GroupIDs) == 0 {
		return apperror.InvalidField("groupIds", "required", "audience %q requires at least one group", Groups)
	}
	deletion := fmt.Sprintf("DELETE FROM %s WHERE %s = ?", t.GroupTable, t.ForeignKey)
	if err := db.Session(ctx).Exec(deletion, rowID).Error; err != nil {
		return fmt.Errorf("delete from %s: %w", t.GroupTable, err)
	}
	if selection.Audience != Groups {
		return nil
	}

	insertion := fmt.Sprintf("INSERT INTO %s (%s, group_id) SELECT DISTINCT ?::uuid, unnest(?::uuid[])",
		t.GroupTable, t.ForeignKey)
	err := db.Session(ctx).Exec(insertion, rowID, database.UUIDArray(selection.GroupIDs)).Error
	if database.IsForeignKeyViolation(err) {
		return user.ErrUnknownGroupID
	}
	if err != nil {
		return fmt.Errorf("insert into %s: %w", t.GroupTable, err)
	}
	return nil
}
