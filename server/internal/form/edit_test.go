package form_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"riverpost/server/internal/apitest"
	"riverpost/server/internal/form"
	"riverpost/server/internal/form/formtest"
)

func TestChangedContentCreatesANewVersion(t *testing.T) {
	t.Parallel()
	admin := apitest.New(t).SignInAdmin()
	changes := []apitest.Object{
		{"fields": formtest.DefaultFields[:1]},
		{"title": "Patient travel"},
		{"description": "I agree to the travel policy."},
		{"requiresSignature": true},
	}
	for _, change := range changes {
		created := formtest.Create(admin, nil)

		updated := formtest.Update(admin, created.ID, change)

		assert.Equal(t, 2, updated.Version, "change %v", change)
	}
}

func TestChangedSettingsKeepTheVersion(t *testing.T) {
	t.Parallel()
	admin := apitest.New(t).SignInAdmin()
	fields := []form.Field{
		{Key: "escort", Label: "Escort", Type: form.TypeCheckbox},
		{Key: "name", Label: "Name", Type: form.TypeText, ShowIf: &form.Condition{Key: "escort", Value: false}},
	}
	created := formtest.Create(admin, apitest.Object{"fields": fields})

	updated := formtest.Update(admin, created.ID, apitest.Object{"fields": fields, "open": false, "audience": "public"})

	assert.Equal(t, 1, updated.Version)
	assert.False(t, updated.Open)
	assert.EqualValues(t, "public", updated.Audience)
}

func TestUpdateWithoutOpenKeepsAFormClosed(t *testing.T) {
	t.Parallel()
	admin := apitest.New(t).SignInAdmin()
	created := formtest.Create(admin, apitest.Object{"open": false})

	assert.False(t, formtest.Update(admin, created.ID, nil).Open)
}

func TestUpdateBasedOnAnOutdatedFormIsRefused(t *testing.T) {
	t.Parallel()
	f := apitest.New(t)
	admin := f.SignInAdmin()
	created := formtest.Create(admin, nil)
	f.Clock.Advance(time.Minute)
	formtest.Update(admin, created.ID, apitest.Object{"title": "First edit", "baseUpdatedAt": created.UpdatedAt})

	response := formtest.SendUpdate(admin, created.ID, apitest.Object{"baseUpdatedAt": created.UpdatedAt})

	response.RequireError(http.StatusConflict, "form_changed")
}

func TestRepeatedCreationWithOneIDIsRefused(t *testing.T) {
	t.Parallel()
	admin := apitest.New(t).SignInAdmin()
	input := formtest.NewInput(apitest.Object{"id": uuid.New()})
	admin.Post("/admin/forms", input).RequireStatus(http.StatusCreated)

	admin.Post("/admin/forms", input).RequireError(http.StatusConflict, "form_exists")
}

func TestFieldKeepsOnlyThePropertiesOfItsType(t *testing.T) {
	t.Parallel()
	field := form.Field{Key: "day", Label: " Day ", Type: form.TypeDate, Options: []string{"Bus"}, MaxLength: 5}

	created := formtest.Create(apitest.New(t).SignInAdmin(), apitest.Object{"fields": []form.Field{field}})

	assert.Equal(t, []form.Field{{Key: "day", Label: "Day", Type: form.TypeDate}}, created.Fields)
}

func TestInvalidFieldsAreRefused(t *testing.T) {
	t.Parallel()
	admin := apitest.New(t).SignInAdmin()
	newChoice := func(options ...string) form.Field {
		return form.Field{Key: "travel", Label: "Travel", Type: form.TypeChoice, Options: options}
	}
	newDependent := func(value any) form.Field {
		return form.Field{Key: "plate", Label: "Plate", Type: form.TypeText, ShowIf: &form.Condition{Key: "travel", Value: value}}
	}
	cases := []struct {
		fields        []form.Field
		expectedField string
		expectedCode  string
	}{
		{[]form.Field{{Key: "name", Label: " ", Type: form.TypeText}}, "fields.0.label", "required"},
		{[]form.Field{newChoice("Bus"), newChoice("Van")}, "fields.1.key", "duplicate"},
		{[]form.Field{newChoice()}, "fields.0.options", "required"},
		{[]form.Field{newChoice("Bus", " Bus")}, "fields.0.options", "duplicate"},
		{[]form.Field{newDependent("Van"), newChoice("Van")}, "fields.0.showIf", "invalid"},
		{[]form.Field{newChoice("Bus"), newDependent("Van")}, "fields.1.showIf", "invalid"},
		{[]form.Field{newChoice("Bus"), newDependent(true)}, "fields.1.showIf", "invalid"},
	}
	for _, testCase := range cases {
		response := admin.Post("/admin/forms", formtest.NewInput(apitest.Object{"fields": testCase.fields}))

		response.RequireFieldError(testCase.expectedField, testCase.expectedCode)
	}
	assert.Empty(t, listTitles(admin, "/admin/forms"))
}

func TestMemberCannotCreateAForm(t *testing.T) {
	t.Parallel()

	response := apitest.New(t).SignInMember().Post("/admin/forms", formtest.NewInput(nil))

	response.RequireError(http.StatusForbidden, "admin_required")
}
