// Package itemtest creates and reads items through the API in tests.
package itemtest

import (
	"maps"
	"net/http"

	"github.com/google/uuid"

	"riverpost/server/internal/apitest"
	"riverpost/server/internal/openapi"
	"riverpost/server/internal/user"
)

// BuildInput returns the request body of a published, public news item, with overrides applied.
func BuildInput(overrides ...apitest.Object) apitest.Object {
	input := apitest.Object{"category": "news", "title": "Band meeting", "audience": "public", "status": "published"}
	for _, override := range overrides {
		maps.Copy(input, override)
	}
	return input
}

// AddressToGroups returns the overrides of an item for the members of groups.
func AddressToGroups(groups ...user.Group) apitest.Object {
	groupIDs := make([]uuid.UUID, len(groups))
	for index, group := range groups {
		groupIDs[index] = group.ID
	}
	return apitest.Object{"audience": "groups", "groupIds": groupIDs}
}

// Create stores the result of BuildInput as a new item.
func Create(admin *apitest.Client, overrides ...apitest.Object) openapi.AdminItem {
	return apitest.Decode[openapi.AdminItem](admin.Post("/admin/items", BuildInput(overrides...)), http.StatusCreated)
}

// Update replaces the item with itemID by the result of BuildInput.
func Update(admin *apitest.Client, itemID uuid.UUID, overrides ...apitest.Object) openapi.AdminItem {
	response := admin.Put("/admin/items/"+itemID.String(), BuildInput(overrides...))
	return apitest.Decode[openapi.AdminItem](response, http.StatusOK)
}
