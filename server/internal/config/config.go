// Package config reads the server's settings from environment variables.
package config

import (
	"errors"
	"fmt"
	"log/slog"
	"net/netip"
	"strings"

	"github.com/caarlos0/env/v11"

	"riverpost/server/internal/mail"
	"riverpost/server/internal/user"
)

// DefaultDatabaseMaxConnections is the pool size when DATABASE_MAX_CONNECTIONS is not set.
const DefaultDatabaseMaxConnections = 16

// DefaultListenAddress is the address when LISTEN_ADDRESS is not set. A TLS proxy forwards to it.
const DefaultListenAddress = "127.0.0.1:8080"

const (
	minJWTSecretBytes         = 32
	minDatabaseMaxConnections = 5
)

// Config is the server's settings.
type Config struct {
	DatabaseURL            string `env:"DATABASE_URL,notEmpty"`
	DatabaseMaxConnections int    `env:"DATABASE_MAX_CONNECTIONS"`
	JWTSecret              string `env:"JWT_SECRET,notEmpty"`
	StorageDirectory       string `env:"STORAGE_DIRECTORY,notEmpty"`
	ListenAddress          string `env:"LISTEN_ADDRESS"`
	// TrustedProxies lists the addresses and networks whose X-Forwarded-For header is used.
	TrustedProxies Networks `env:"TRUSTED_PROXIES"`
	// BootstrapAdminEmail, if set, is the only address that can sign in to an empty installation.
	BootstrapAdminEmail string     `env:"BOOTSTRAP_ADMIN_EMAIL"`
	LogLevel            slog.Level `env:"LOG_LEVEL"`
	SMTP                mail.SMTPConfig
}

// Load parses environment, which has the format of os.Environ. Its error names every variable
// that is missing.
func Load(environment []string) (Config, error) {
	config := Config{DatabaseMaxConnections: DefaultDatabaseMaxConnections, ListenAddress: DefaultListenAddress}
	if err := env.ParseWithOptions(&config, env.Options{Environment: env.ToMap(environment)}); err != nil {
		return Config{}, err
	}
	if len(config.JWTSecret) < minJWTSecretBytes {
		return Config{}, fmt.Errorf("JWT_SECRET length %d is below minimum %d bytes", len(config.JWTSecret), minJWTSecretBytes)
	}
	if config.DatabaseMaxConnections < minDatabaseMaxConnections {
		return Config{}, fmt.Errorf("DATABASE_MAX_CONNECTIONS %d is below minimum %d",
			config.DatabaseMaxConnections, minDatabaseMaxConnections)
	}
	if config.BootstrapAdminEmail != "" {
		email, err := user.NormalizeEmail(config.BootstrapAdminEmail)
		if err != nil {
			return Config{}, errors.New("BOOTSTRAP_ADMIN_EMAIL is not an email address")
		}
		config.BootstrapAdminEmail = email
	}
	return config, nil
}

// Networks is a set of IP networks.
type Networks []netip.Prefix

// UnmarshalText parses a comma-separated list of IP addresses and CIDR prefixes.
func (n *Networks) UnmarshalText(list []byte) error {
	for entry := range strings.SplitSeq(string(list), ",") {
		entry = strings.TrimSpace(entry)
		if address, err := netip.ParseAddr(entry); err == nil {
			*n = append(*n, netip.PrefixFrom(address, address.BitLen()))
			continue
		}
		prefix, err := netip.ParsePrefix(entry)
		if err != nil {
			return fmt.Errorf("TRUSTED_PROXIES entry %q is not an IP address or a CIDR prefix", entry)
		}
		*n = append(*n, prefix)
	}
	return nil
}
