package httpapi

import (
	"bufio"
	"errors"
	"io"
	"net/http"
	"slices"
	"time"

	"machan/server/internal/api"
	"machan/server/internal/apperror"
)

const (
	// writeChunkBytes takes about 5 s on 2G.
	writeChunkBytes = 32 << 10
	// readBufferBytes saves system calls, since the multipart reader asks for 4 KB at a time.
	readBufferBytes = 64 << 10
)

// limitIdleTime gives every read and write its own deadline. A limit on the whole request would
// have to allow the 40 minutes that 15 MB take on 2G, and so would not stop an idle client.
func limitIdleTime(next http.Handler, timeout time.Duration) http.Handler {
	return http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		deadlines := idleDeadlines{controller: http.NewResponseController(writer), timeout: timeout}
		// net/http inspects the original request's body afterwards, so a copy carries the wrapper.
		request = request.WithContext(request.Context())
		if request.Body != http.NoBody {
			deadlines.extendRead()
			buffered := bufio.NewReaderSize(request.Body, int(min(request.ContentLength, readBufferBytes)))
			request.Body = &idleLimitedBody{Reader: buffered, Closer: request.Body, deadlines: deadlines}
		}
		next.ServeHTTP(idleLimitedWriter{ResponseWriter: writer, deadlines: deadlines}, request)
	})
}

// idleDeadlines ignores errors, since a closed connection also fails the read or write that follows.
type idleDeadlines struct {
	controller *http.ResponseController
	timeout    time.Duration
}

func (d idleDeadlines) extendRead()  { _ = d.controller.SetReadDeadline(time.Now().Add(d.timeout)) }
func (d idleDeadlines) extendWrite() { _ = d.controller.SetWriteDeadline(time.Now().Add(d.timeout)) }

type idleLimitedBody struct {
	io.Reader
	io.Closer
	deadlines  idleDeadlines
	isComplete bool
}

// Read reports a stalled or cut body as request_timeout, which phones retry.
func (b *idleLimitedBody) Read(buffer []byte) (int, error) {
	if b.isComplete {
		return 0, io.EOF
	}
	b.deadlines.extendRead()
	byteCount, err := b.Reader.Read(buffer)
	if b.isComplete = errors.Is(err, io.EOF); err != nil && !b.isComplete {
		return byteCount, apperror.New(api.ErrorCodeRequestTimeout, "request body stalled or was cut off")
	}
	return byteCount, err
}

type idleLimitedWriter struct {
	http.ResponseWriter
	deadlines idleDeadlines
}

func (w idleLimitedWriter) Write(content []byte) (totalCount int, err error) {
	for chunk := range slices.Chunk(content, writeChunkBytes) {
		w.deadlines.extendWrite()
		byteCount, err := w.ResponseWriter.Write(chunk)
		if totalCount += byteCount; err != nil {
			return totalCount, err
		}
	}
	return totalCount, nil
}
