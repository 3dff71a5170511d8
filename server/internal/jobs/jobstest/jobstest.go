// Package jobstest gives a test its own queue on the Redis at TEST_REDIS_URL.
package jobstest

import (
	"cmp"
	"context"
	"net/url"
	"os"
	"testing"

	"github.com/redis/go-redis/v9"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"sheaf/server/internal/database"
	"sheaf/server/internal/jobs"
	"sheaf/server/internal/tcptest"
)

const defaultRedisURL = "redis://127.0.0.1:6379"

// Queue is the asynq queue of one database.
type Queue struct {
	DatabaseIdentity string
	// RedisURL connects through Proxy.
	RedisURL string
	Proxy    *tcptest.Proxy

	t      testing.TB
	client *redis.Client
}

// OpenQueue returns the queue of db. Its keys are deleted when the test ends.
func OpenQueue(t testing.TB, db *gorm.DB) *Queue {
	t.Helper()
	redisURL, err := url.Parse(cmp.Or(os.Getenv("TEST_REDIS_URL"), defaultRedisURL))
	require.NoError(t, err)
	options, err := redis.ParseURL(redisURL.String())
	require.NoError(t, err)
	client := redis.NewClient(options)
	t.Cleanup(func() { client.Close() })
	require.NoError(t, client.Ping(t.Context()).Err(), "start Redis or set TEST_REDIS_URL")
	identity, err := database.LoadIdentity(t.Context(), db)
	require.NoError(t, err)

	proxy := tcptest.StartProxy(t, options.Network, options.Addr)
	redisURL.Host = proxy.Address
	queue := &Queue{DatabaseIdentity: identity, RedisURL: redisURL.String(), Proxy: proxy, t: t, client: client}
	t.Cleanup(queue.DeleteKeys)
	return queue
}

// CountTasks returns the number of pending and active tasks.
func (q *Queue) CountTasks() int {
	return len(q.listKeys("t:*"))
}

// DeleteKeys has the effect of FLUSHALL on this queue only.
func (q *Queue) DeleteKeys() {
	ctx := context.Background()
	for _, key := range q.listKeys("*") {
		require.NoError(q.t, q.client.Del(ctx, key).Err())
	}
	require.NoError(q.t, q.client.SRem(ctx, "asynq:queues", jobs.FormatQueueName(q.DatabaseIdentity)).Err())
}

func (q *Queue) listKeys(pattern string) []string {
	keys, err := q.client.Keys(context.Background(), "asynq:{"+jobs.FormatQueueName(q.DatabaseIdentity)+"}:"+pattern).Result()
	require.NoError(q.t, err)
	return keys
}
