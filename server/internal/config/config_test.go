package config_test

import (
	"net/netip"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"riverpost/server/internal/config"
)

func buildEnvironment(overrides ...string) []string {
	return append([]string{
		"DATABASE_URL=postgres://127.0.0.1/riverpost",
		"JWT_SECRET=" + strings.Repeat("k", 32),
		"STORAGE_DIRECTORY=/var/lib/riverpost",
		"SMTP_HOST=mail.example.org",
		"MAIL_FROM=office@example.org",
	}, overrides...)
}

func TestLoadNamesEveryMissingVariable(t *testing.T) {
	_, err := config.Load(nil)

	for _, variable := range []string{"DATABASE_URL", "JWT_SECRET", "STORAGE_DIRECTORY", "SMTP_HOST", "MAIL_FROM"} {
		assert.ErrorContains(t, err, variable)
	}
}

func TestLoadDefaultsAreSafe(t *testing.T) {
	settings, err := config.Load(buildEnvironment())

	require.NoError(t, err)
	assert.Equal(t, "127.0.0.1:8080", settings.ListenAddress)
	assert.Equal(t, "starttls", settings.SMTP.TLS)
	assert.Empty(t, settings.TrustedProxies)
}

func TestLoadNamesAnInvalidVariable(t *testing.T) {
	for variable, value := range map[string]string{
		"JWT_SECRET":               strings.Repeat("k", 31),
		"DATABASE_MAX_CONNECTIONS": "0",
		"TRUSTED_PROXIES":          "proxy.example.org",
		"BOOTSTRAP_ADMIN_EMAIL":    "chief",
	} {
		_, err := config.Load(buildEnvironment(variable + "=" + value))

		assert.ErrorContains(t, err, variable)
	}
}

func TestLoadParsesProxyAddressesAndPrefixes(t *testing.T) {
	settings, err := config.Load(buildEnvironment("TRUSTED_PROXIES=127.0.0.1, 10.0.0.0/8"))

	require.NoError(t, err)
	expected := config.Networks{netip.MustParsePrefix("127.0.0.1/32"), netip.MustParsePrefix("10.0.0.0/8")}
	assert.Equal(t, expected, settings.TrustedProxies)
}

func TestLoadNormalizesTheBootstrapAddress(t *testing.T) {
	settings, err := config.Load(buildEnvironment("BOOTSTRAP_ADMIN_EMAIL=Chief@Example.org"))

	require.NoError(t, err)
	assert.Equal(t, "chief@example.org", settings.BootstrapAdminEmail)
}
