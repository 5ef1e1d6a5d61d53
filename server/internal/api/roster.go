package api

import (
	"context"

	"riverpost/server/internal/openapi"
	"riverpost/server/internal/roster"
)

// RosterHandler serves the roster import.
type RosterHandler struct {
	Roster *roster.Service
}

// ImportRoster handles POST /admin/users/import.
func (h RosterHandler) ImportRoster(
	ctx context.Context, request openapi.ImportRosterRequestObject,
) (openapi.ImportRosterResponseObject, error) {
	part, err := openUpload(ctx)
	if err != nil {
		return nil, err
	}
	var report roster.Report
	if getValue(request.Params.DryRun) {
		report, err = h.Roster.PreviewImport(ctx, part)
	} else {
		report, err = h.Roster.ImportRoster(ctx, getActor(ctx), part)
	}
	if err != nil {
		return nil, err
	}
	return openapi.ImportRoster200JSONResponse{
		CreatedCount:   report.CreatedCount,
		UpdatedCount:   report.UpdatedCount,
		UnchangedCount: report.UnchangedCount,
		SkippedCount:   report.SkippedCount,
		Created:        mapSlice(report.Created, toRosterChange),
		Updated:        mapSlice(report.Updated, toRosterChange),
		Skipped:        mapSlice(report.Skipped, toRosterSkippedRow),
		NewGroups:      mapSlice(report.NewGroups, toRosterNewGroup),
		IgnoredColumns: report.IgnoredColumns,
		IgnoredSheets:  report.IgnoredSheets,
	}, nil
}

func toRosterChange(change roster.Change) openapi.RosterChange {
	return openapi.RosterChange{
		RowNumber:       change.RowNumber,
		Email:           change.Email,
		CurrentName:     change.Account.DisplayName,
		NewName:         change.NewName,
		NewPhone:        change.NewPhone,
		AddedGroups:     change.AddedGroups,
		IsNewlyApproved: change.IsNewlyApproved(),
	}
}

func toRosterSkippedRow(skipped roster.SkippedRow) openapi.RosterSkippedRow {
	return openapi.RosterSkippedRow{
		RowNumber:      skipped.RowNumber,
		Reason:         openapi.RosterSkippedRowReason(skipped.Reason),
		DisplayName:    skipped.DisplayName,
		Value:          skipped.Value,
		OtherRowNumber: skipped.OtherRowNumber,
	}
}

func toRosterNewGroup(group roster.NewGroup) openapi.RosterNewGroup {
	return openapi.RosterNewGroup{Name: group.Name, MemberCount: group.MemberCount}
}
