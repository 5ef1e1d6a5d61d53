package api

import (
	"net/netip"
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestFindClientAddressReturnsTheNearestUntrustedAddress(t *testing.T) {
	trustedProxies := []netip.Prefix{netip.MustParsePrefix("10.0.0.0/8")}
	testCases := map[string]struct{ peer, forwardedFor, expected string }{
		"untrusted peer":           {"192.0.2.1", "192.0.2.9", "192.0.2.1"},
		"entry sent by the client": {"10.0.0.1", "192.0.2.9, 192.0.2.1", "192.0.2.1"},
		"two proxies":              {"10.0.0.1", "192.0.2.1, 10.0.0.2", "192.0.2.1"},
		"IPv4-mapped peer":         {"::ffff:10.0.0.1", "192.0.2.1", "192.0.2.1"},
		"malformed entry":          {"10.0.0.1", "192.0.2.9, unknown", "10.0.0.1"},
	}
	for name, testCase := range testCases {
		client := findClientAddress(netip.MustParseAddr(testCase.peer), testCase.forwardedFor, trustedProxies)

		assert.Equal(t, testCase.expected, client.String(), name)
	}
}

func TestLimiterKeyOfAnIPv6AddressIsItsSubnet(t *testing.T) {
	assert.Equal(t, "2001:db8::/64", buildLimiterKey(netip.MustParseAddr("2001:db8::1234")))
}
