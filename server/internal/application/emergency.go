package application

import (
	"time"

	"riverpost/server/internal/api"
	"riverpost/server/internal/emergency"
)

const expiryReminderInterval = 15 * time.Second

// EmergencyServices holds the services for emergency alerts and check-ins.
type EmergencyServices struct {
	Emergencies *emergency.Service
}

func (a *Application) wireEmergency() error {
	a.Emergencies = &emergency.Service{
		DB:        a.DB,
		Clock:     a.Clock,
		Logger:    a.Logger,
		Mailer:    a.Mailer,
		Items:     a.Items,
		Notifier:  a.Notifier,
		Audit:     a.Audit,
		Community: a.Community,
	}
	a.Items.RegisterNotifyHook(a.Emergencies.EmailAlert)
	emergency.MailingQueue.Register(a.Outbox, a.Emergencies.SplitMailing)
	emergency.EmailBatchQueue.Register(a.Outbox, a.Emergencies.SendEmailBatch)
	a.addJob("send expiry reminders", expiryReminderInterval, a.Emergencies.SendExpiryReminders)

	a.handlers.EmergencyHandler = api.EmergencyHandler{Emergencies: a.Emergencies}
	a.handlers.CheckInHandler = api.CheckInHandler{Emergencies: a.Emergencies}
	return nil
}
