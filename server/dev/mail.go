package main

import (
	"context"
	"fmt"
	"io"

	"github.com/gofiber/fiber/v2"

	"riverpost/server/internal/mail"
	"riverpost/server/internal/mail/mailtest"
)

// printingMailer records messages instead of sending them, and prints each sign-in code.
type printingMailer struct {
	mailtest.Recorder
	output io.Writer
}

type mailResponse struct {
	To      string `json:"to"`
	Subject string `json:"subject"`
	Body    string `json:"body"`
	// Code is empty unless the message is a sign-in message.
	Code string `json:"code"`
}

// Send implements mail.Mailer.
func (m *printingMailer) Send(ctx context.Context, message mail.Message) error {
	if code := mailtest.FindSignInCode(message); code != "" {
		if _, err := fmt.Fprintf(m.output, "sign-in code for %s: %s\n", message.To, code); err != nil {
			return err
		}
	}
	return m.Recorder.Send(ctx, message)
}

// listMail handles GET /dev/mail?to=, which lists the recorded messages, newest first.
func (m *printingMailer) listMail(c *fiber.Ctx) error {
	responses := []mailResponse{}
	for _, message := range m.ListMessages(c.Query("to")) {
		responses = append(responses, mailResponse{
			To: message.To, Subject: message.Subject, Body: message.Body, Code: mailtest.FindSignInCode(message),
		})
	}
	return c.JSON(responses)
}
