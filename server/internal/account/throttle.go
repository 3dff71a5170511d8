package account

import (
	"encoding/binary"
	"net/netip"
	"time"

	"gorm.io/gorm"

	"sheaf/server/internal/apperror"
)

// ipv6SubnetBits is the prefix length that one subscriber usually controls.
const ipv6SubnetBits = 64

// attemptCounts holds the attempts within a policy's window.
type attemptCounts struct {
	EmailCount   int
	AddressCount int
	// PairCount counts the attempts that match both the email and the address.
	PairCount int
}

type throttlePolicy struct {
	action    string
	window    time.Duration
	isLimited func(counts attemptCounts) bool
}

// loginPolicy counts failures. Failures from other addresses lower a client's
// limit but never to zero, so a third party cannot lock a user out.
var loginPolicy = throttlePolicy{
	action: "login",
	window: 15 * time.Minute,
	isLimited: func(counts attemptCounts) bool {
		return counts.PairCount >= 10 || counts.AddressCount >= 100 ||
			(counts.EmailCount >= 30 && counts.PairCount >= 2)
	},
}

// passwordResetPolicy counts requests, and so bounds the guesses at a code.
var passwordResetPolicy = throttlePolicy{
	action: "password_reset",
	window: time.Hour,
	isLimited: func(counts attemptCounts) bool {
		return counts.PairCount >= 3 || counts.AddressCount >= 100 || counts.EmailCount >= 10
	},
}

type throttleEvent struct {
	Action      string
	EmailHMAC   []byte `gorm:"column:email_hmac"`
	AddressHMAC []byte `gorm:"column:address_hmac"`
	ExpiresAt   time.Time
}

// throttle applies a policy to one attempt. Its state is in the database, so the
// limits hold across processes.
type throttle struct {
	policy throttlePolicy
	event  throttleEvent
	now    time.Time
}

func (s *Service) newThrottle(policy throttlePolicy, email, clientIP string) throttle {
	now := s.now()
	return throttle{policy: policy, now: now, event: throttleEvent{
		Action:      policy.action,
		EmailHMAC:   s.computeEmailHMAC(email),
		AddressHMAC: s.computeHMAC("address", normalizeClientIP(clientIP)),
		ExpiresAt:   now.Add(policy.window),
	}}
}

// checkLimits returns a rate_limited error if the policy refuses the attempt.
func (t throttle) checkLimits(db *gorm.DB) error {
	// Each row holds the counts that apply until its event expires.
	var periods []struct {
		Counts    attemptCounts `gorm:"embedded"`
		ExpiresAt time.Time
	}
	err := db.Raw(`
		SELECT expires_at,
			count(*) FILTER (WHERE email_hmac = @email) OVER newer AS email_count,
			count(*) FILTER (WHERE address_hmac = @address) OVER newer AS address_count,
			count(*) FILTER (WHERE email_hmac = @email AND address_hmac = @address) OVER newer AS pair_count
		FROM throttle_events
		WHERE action = @action AND expires_at > @now AND (email_hmac = @email OR address_hmac = @address)
		WINDOW newer AS (ORDER BY expires_at DESC)
		ORDER BY expires_at DESC`,
		map[string]any{"email": t.event.EmailHMAC, "address": t.event.AddressHMAC, "action": t.event.Action, "now": t.now},
	).Scan(&periods).Error
	if err != nil {
		return err
	}
	for _, period := range periods {
		if t.policy.isLimited(period.Counts) {
			return apperror.RateLimited(period.ExpiresAt.Sub(t.now))
		}
	}
	return nil
}

// runWithinLimits runs write in a transaction unless the policy refuses the
// attempt. Calls for the same email are serialized.
func (t throttle) runWithinLimits(db *gorm.DB, write func(tx *gorm.DB) error) error {
	return db.Transaction(func(tx *gorm.DB) error {
		lockKey := int64(binary.BigEndian.Uint64(t.event.EmailHMAC))
		if err := tx.Exec("SELECT pg_advisory_xact_lock(?)", lockKey).Error; err != nil {
			return err
		}
		if err := t.checkLimits(tx); err != nil {
			return err
		}
		return write(tx)
	})
}

func (t throttle) recordAttempt(tx *gorm.DB) error {
	return tx.Create(&t.event).Error
}

func (t throttle) clearAttempts(tx *gorm.DB) error {
	return tx.Delete(&throttleEvent{}, "action = ? AND email_hmac = ? AND address_hmac = ?",
		t.event.Action, t.event.EmailHMAC, t.event.AddressHMAC).Error
}

func (s *Service) deleteThrottleEvents(tx *gorm.DB, email string) error {
	return tx.Delete(&throttleEvent{}, "email_hmac = ?", s.computeEmailHMAC(email)).Error
}

func (s *Service) computeEmailHMAC(email string) []byte {
	return s.computeHMAC("email", normalizeEmail(email))
}

// normalizeClientIP maps an IPv6 address to its subnet.
func normalizeClientIP(clientIP string) string {
	if address, err := netip.ParseAddr(clientIP); err == nil && address.Unmap().Is6() {
		return netip.PrefixFrom(address, ipv6SubnetBits).Masked().String()
	}
	return clientIP
}
