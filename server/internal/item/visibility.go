package item

import (
	"time"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"riverpost/server/internal/audience"
)

// AudienceTable describes where the audience of an item is stored.
var AudienceTable = audience.Table{Name: "items", GroupTable: "item_groups", ForeignKey: "item_id"}

// BuildVisibleCondition returns the SQL condition for the rows of items that viewer sees at now.
func BuildVisibleCondition(viewer audience.Viewer, now time.Time) clause.Expr {
	return gorm.Expr("(items.status = 'published' AND items.publish_at <= ? AND ?)",
		now, AudienceTable.BuildVisibleCondition(viewer))
}
