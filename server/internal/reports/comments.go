package reports

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"machan/server/internal/api"
	"machan/server/internal/apperror"
)

// AddComment stores a comment, once per id if the input has one.
func (s *Service) AddComment(ctx context.Context, user api.User, reportID uuid.UUID, input api.CommentInput) (comment api.Comment, isNew bool, err error) {
	if input.ID == nil {
		input.ID = new(uuid.New())
	}
	err = s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		report, err := getHeader(QueryVisible(tx, user, nil), reportID)
		if err != nil {
			return err
		}
		insertion := tx.Exec("INSERT INTO comments (report_id, id, author_id, text) VALUES (?, ?, ?, ?) ON CONFLICT DO NOTHING",
			reportID, input.ID, user.ID, input.Text)
		if insertion.Error != nil {
			return insertion.Error
		}
		if err := queryComments(tx, reportID).Where("comments.id = ?", input.ID).Take(&comment).Error; err != nil {
			return err
		}
		if comment.AuthorID != user.ID || comment.Text != input.Text {
			return apperror.New(api.ErrorCodeConflict, "comment %s is stored with different content", input.ID)
		}
		if isNew = insertion.RowsAffected > 0; !isNew {
			return nil
		}
		if err := addSearchWords(tx, report, input.Text); err != nil {
			return err
		}
		return s.alertComment(tx, report, user)
	})
	return comment, isNew, err
}

func queryComments(db *gorm.DB, reportID uuid.UUID) *gorm.DB {
	return db.Table("comments").Select("comments.id, text, author_id, users.name AS author_name, comments.created_at").
		Joins("JOIN users ON users.id = author_id").Where("report_id = ?", reportID)
}
