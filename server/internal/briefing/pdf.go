package briefing

import (
	"bytes"
	"context"
	"fmt"
	"log/slog"
	"os"
	"path/filepath"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"sheaf/server/internal/account"
	"sheaf/server/internal/apperror"
	"sheaf/server/internal/oapi"
	"sheaf/server/internal/pdf"
)

const (
	maxCacheByteCount = 256 << 20
	// pdfTrailerByteCount is how far from the end PDF readers look for %%EOF.
	pdfTrailerByteCount = 1024
)

// GetPDFPath returns the path of the principal's PDF, rendering it if necessary.
func (s *Service) GetPDFPath(ctx context.Context, principal account.Principal, id uuid.UUID) (string, error) {
	composition, err := s.composeByID(ctx, principal, id)
	if err != nil {
		return "", err
	}
	if composition.upload == nil {
		return s.pdfCache.getOrCreateFile(composition.briefing.ContentVersion+".pdf", composition.renderPDF)
	}
	path := filepath.Join(s.uploadDirectory, composition.upload.FileName)
	if _, err := os.Stat(path); err != nil {
		return "", fmt.Errorf("find uploaded PDF of briefing %s: %w", id, err)
	}
	return path, nil
}

// RenderPreview returns the PDF that reader would get if input were published.
func (s *Service) RenderPreview(ctx context.Context, reader account.Principal, input oapi.BriefingInput) ([]byte, error) {
	submitted, err := s.parseContent(ctx, input)
	if err != nil {
		return nil, err
	}
	previous, err := findBriefing(s.db.WithContext(ctx), "week_start = ?", input.WeekStart)
	if err != nil {
		return nil, err
	}
	currentDate, err := s.findCurrentDate(ctx, submitted)
	if err != nil {
		return nil, err
	}
	row := s.applyContent(previous, input.WeekStart, currentDate, submitted)
	if len(filterEntitledSections(reader, row)) == 0 {
		return nil, apperror.InvalidField("userId", "user %s is entitled to none of the sections", reader.UserID)
	}
	composition, err := s.composeOne(ctx, reader, row)
	if err != nil {
		return nil, err
	}
	if composition.upload != nil {
		return os.ReadFile(filepath.Join(s.uploadDirectory, composition.upload.FileName))
	}
	return composition.renderPDF()
}

// UploadPDF stores the provider's own PDF. It is served only while the text,
// forecasts and news of the briefing are those at the time of this call.
func (s *Service) UploadPDF(ctx context.Context, id uuid.UUID, data []byte, isDryRun bool) error {
	row, err := s.fetchBriefing(ctx, id)
	if err != nil {
		return err
	}
	if err := validatePDF(data); err != nil || isDryRun {
		return err
	}
	composition, err := s.composeOne(ctx, row.getFullAccessPrincipal(), row)
	if err != nil {
		return err
	}
	row.Upload = &upload{FileName: uuid.NewString() + ".pdf", FileHash: hashBytes(data), SourceHash: composition.sourceHash}
	if err := writeFileAtomically(filepath.Join(s.uploadDirectory, row.Upload.FileName), data); err != nil {
		return err
	}
	var previous briefing
	err = s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		if previous, err = lockBriefing(tx, "id = ?", id); err != nil {
			return err
		}
		return tx.Select("upload").Updates(&row).Error
	})
	if err != nil {
		// The new file stays, since a commit that reports an error may have succeeded.
		return fmt.Errorf("store upload of briefing %s: %w", id, err)
	}
	s.removeUploadFile(previous.Upload)
	return nil
}

func (c composition) renderPDF() ([]byte, error) {
	return pdf.RenderBriefing(c.briefing, c.commodities)
}

func validatePDF(data []byte) error {
	if !bytes.HasPrefix(data, []byte("%PDF-")) {
		return apperror.InvalidField("file", "is not a PDF file")
	}
	if !bytes.Contains(data[max(0, len(data)-pdfTrailerByteCount):], []byte("%%EOF")) {
		return apperror.InvalidField("file", "is a truncated PDF file: it has no end-of-file marker")
	}
	return nil
}

// removeUploadFile only logs a failure, since no row refers to the file any more.
func (s *Service) removeUploadFile(replaced *upload) {
	if replaced == nil {
		return
	}
	if err := os.Remove(filepath.Join(s.uploadDirectory, replaced.FileName)); err != nil {
		slog.Warn("replaced PDF upload was not removed", "error", err)
	}
}
