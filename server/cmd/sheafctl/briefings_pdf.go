package main

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	"mime/multipart"
	"path/filepath"
	"strings"

	"github.com/spf13/cobra"

	"sheaf/server/internal/importer"
	"sheaf/server/internal/importer/inputfile"
	"sheaf/server/internal/importer/problem"
	"sheaf/server/internal/oapi"
	"sheaf/server/internal/providerclient"
)

type previewOptions struct {
	importer.Options
	userReference string
	outputPath    string
}

func (a *application) newBriefingsPreviewCommand() *cobra.Command {
	var options previewOptions
	command := &cobra.Command{
		Use:     "preview FILE",
		Short:   "Write the PDF that a client would get, and publish nothing",
		Example: "  sheafctl briefings preview briefing.md --user buyer@example.com --output preview.pdf",
		Args:    requireArgs(cobra.ExactArgs(1)),
		RunE:    a.withClient(func(ctx context.Context, args []string) error { return a.previewBriefing(ctx, args[0], options) }),
	}
	command.Flags().StringVar(&options.userReference, "user", "", "`EMAIL` or id of the client")
	command.Flags().StringVarP(&options.outputPath, "output", "o", "", "PDF `FILE` to write")
	markFlagsRequired(command, "user", "output")
	addTextFlags(command, &options.Options)
	return command
}

func (a *application) previewBriefing(ctx context.Context, path string, options previewOptions) error {
	// The check also keeps the markdown file from being overwritten.
	if !strings.EqualFold(filepath.Ext(options.outputPath), ".pdf") {
		return fmt.Errorf("--output %q must end in .pdf", options.outputPath)
	}
	user, err := a.client.FindUser(ctx, options.userReference)
	if err != nil {
		return err
	}
	briefing, err := a.readBriefing(ctx, path, options.Options)
	if err != nil {
		return err
	}
	document, err := providerclient.ReadPDF(a.client.PreviewBriefing(ctx, oapi.BriefingPreviewRequest{UserID: user.ID, Briefing: briefing.Input}))
	if err != nil {
		return locateError(err, briefing.Locate)
	}
	return a.writeOutputFile(options.outputPath, document)
}

func (a *application) newBriefingsUploadCommand() *cobra.Command {
	command := &cobra.Command{
		Use:     "upload-pdf WEEK|ID FILE",
		Short:   "Use your own PDF for the clients who are entitled to every section",
		Example: "  sheafctl briefings upload-pdf 2026-W14 briefing.pdf",
		Args:    requireArgs(cobra.ExactArgs(2)),
		RunE:    a.withClient(func(ctx context.Context, args []string) error { return a.uploadBriefingPDF(ctx, args[0], args[1]) }),
	}
	a.addDryRunFlag(command)
	return command
}

func (a *application) uploadBriefingPDF(ctx context.Context, reference, path string) error {
	var body bytes.Buffer
	form := multipart.NewWriter(&body)
	if err := writeFileForm(form, path); err != nil {
		return err
	}
	id, err := a.findBriefingID(ctx, reference)
	if err != nil {
		return err
	}
	params := &oapi.UploadBriefingPdfParams{DryRun: &a.isDryRun}
	if err := providerclient.RequireNoContent(a.client.UploadBriefingPdfWithBody(ctx, id, params, form.FormDataContentType(), &body)); err != nil {
		return locateError(err, func(string) problem.Location { return problem.Location{File: path} })
	}
	return a.printResult(idReport{id}, fmt.Sprintf("Uploaded %s for the briefing %s", path, reference))
}

func writeFileForm(form *multipart.Writer, path string) error {
	content, err := inputfile.Read(path)
	if err != nil {
		return err
	}
	part, err := form.CreateFormFile("file", filepath.Base(path))
	if err != nil {
		return err
	}
	_, err = part.Write(content)
	return errors.Join(err, form.Close())
}
