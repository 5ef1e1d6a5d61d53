package api

import (
	"net/netip"
	"slices"
	"strings"
	"time"

	"github.com/gofiber/fiber/v2"
	"github.com/gofiber/fiber/v2/middleware/limiter"

	"riverpost/server/internal/apperror"
)

// The per-IP limit admits 200 people on one Wi-Fi network, with five requests each. It is counted
// per replica; package auth holds the per-address limits, which replicas share.
const (
	maxSignInRequestsPerIP = 1000
	signInLimitWindow      = 10 * time.Minute
	// ipv6SubnetBits is the prefix within which an IPv6 client can choose any address.
	ipv6SubnetBits = 64
)

func newSignInLimiter(trustedProxies []netip.Prefix) fiber.Handler {
	return limiter.New(limiter.Config{
		Max:        maxSignInRequestsPerIP,
		Expiration: signInLimitWindow,
		KeyGenerator: func(c *fiber.Ctx) string {
			peer, _ := netip.AddrFromSlice(c.Context().RemoteIP())
			forwardedFor := strings.Join(c.GetReqHeaders()[fiber.HeaderXForwardedFor], ",")
			return buildLimiterKey(findClientAddress(peer, forwardedFor, trustedProxies))
		},
		// The limiter has already set Retry-After.
		LimitReached: func(*fiber.Ctx) error { return apperror.RateLimited(0) },
	})
}

// findClientAddress returns the nearest address that is not a trusted proxy. Fiber's Ctx.IP returns
// the leftmost entry of X-Forwarded-For instead, which the client can choose.
func findClientAddress(peer netip.Addr, forwardedFor string, trustedProxies []netip.Prefix) netip.Addr {
	client := peer.Unmap()
	for _, entry := range slices.Backward(strings.Split(forwardedFor, ",")) {
		isTrusted := slices.ContainsFunc(trustedProxies, func(network netip.Prefix) bool { return network.Contains(client) })
		forwarded, err := netip.ParseAddr(strings.TrimSpace(entry))
		if !isTrusted || err != nil {
			break
		}
		client = forwarded.Unmap()
	}
	return client
}

func buildLimiterKey(client netip.Addr) string {
	if client.Is6() {
		return netip.PrefixFrom(client, ipv6SubnetBits).Masked().String()
	}
	return client.String()
}
