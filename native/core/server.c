// One thread serves every client. Only it opens and closes their descriptors; other threads leave it notes under the lock.
#include "backlog.h"
#include "private_socket.h"
#include "resolver.h"
#include "system.h"

#include <limits.h>
#include <poll.h>
#include <pthread.h>
#include <stdlib.h>
#include <string.h>
#include <unistd.h>

enum {
    MAX_CLIENTS = 64, // Later ones wait their turn.
    MAX_LINE_BYTES = 8 * 1024,
    MAX_UNREAD_BYTES = 8 * 1024 * 1024,
    LINE_TIMEOUT_MS = 10 * 1000,
    ACCEPT_PAUSE_MS = 100,
};

typedef struct {
    int fd;
    int id; // 0 until its line has come.
    int64_t line_deadline;
    bool hung_up;
    wrist_backlog replies;
    size_t line_length;
    char line[MAX_LINE_BYTES + 1];
} client;

struct wrist_server {
    wrist_server_listener listener;
    pthread_t thread;
    pthread_mutex_t lock;
    int alarm;
    int listening;
    int next_listening;
    int64_t accept_after;
    int last_id;
    bool closing;
    size_t count;
    client *clients[MAX_CLIENTS];
};

static void drop(wrist_server *server, size_t index) {
    client *gone = server->clients[index];

    server->clients[index] = server->clients[--server->count];
    wrist_close(&gone->fd);
    wrist_backlog_clear(&gone->replies);
    free(gone);
}

static void admit(wrist_server *server) {
    int fd = wrist_socket_accept(server->listening);
    client *fresh = fd < 0 ? NULL : calloc(1, sizeof *fresh);

    if (fresh) {
        fresh->fd = fd;
        fresh->line_deadline = wrist_now_ms() + LINE_TIMEOUT_MS;
        server->clients[server->count++] = fresh;
    } else if (errno != EAGAIN && errno != EACCES) {
        // Descriptors or memory have run out. The socket stays readable, so trying again at once would spin.
        server->accept_after = wrist_now_ms() + ACCEPT_PAUSE_MS;
        wrist_close(&fd);
    }
}

/** The functions from here to `serve_client` return whether to keep the client. */
static bool dispatch(wrist_server *server, client *self, size_t length) {
    if (wrist_is_lookup(self->line, length)) {
        wrist_resolve(self->fd, self->line, length);
        self->fd = -1;

        return false;
    }

    server->last_id = server->last_id % INT_MAX + 1;
    self->id = server->last_id;

    pthread_mutex_unlock(&server->lock);
    server->listener.request(server->listener.context, self->id, self->line, length);
    pthread_mutex_lock(&server->lock);

    return true;
}

static bool read_line(wrist_server *server, client *self) {
    char *end = self->line + self->line_length;
    ssize_t length = read(self->fd, end, sizeof self->line - self->line_length);

    if (length <= 0) {
        return length < 0 && (errno == EAGAIN || errno == EINTR);
    }

    const char *newline = memchr(end, '\n', (size_t)length);

    self->line_length += (size_t)length;

    return newline ? dispatch(server, self, (size_t)(newline - self->line)) : self->line_length < sizeof self->line;
}

static bool serve_client(wrist_server *server, client *self, short events) {
    if (self->id == 0) {
        return events ? read_line(server, self) : wrist_now_ms() < self->line_deadline;
    }

    // A client that has closed only its sending half shows no POLLHUP.
    if (events & (POLLHUP | POLLERR) || !wrist_backlog_send(&self->replies, self->fd, wrist_socket_send)) {
        return false;
    }

    return !self->hung_up || self->replies.length > 0;
}

/** Sleeps without the lock. `sources` gets one entry for each client, then the alarm and the listening socket. */
static void await_work(wrist_server *server, struct pollfd *sources) {
    size_t count = server->count;
    int64_t now = wrist_now_ms();
    bool paused = now < server->accept_after;
    int64_t wake_at = paused ? server->accept_after : INT64_MAX;

    for (size_t i = 0; i < count; i++) {
        const client *each = server->clients[i];

        sources[i] = (struct pollfd){.fd = each->fd, .events = each->id == 0 ? POLLIN : each->replies.length > 0 ? POLLOUT : 0};

        if (each->id == 0 && each->line_deadline < wake_at) {
            wake_at = each->line_deadline;
        }
    }

    sources[count] = (struct pollfd){.fd = server->alarm, .events = POLLIN};
    sources[count + 1] = (struct pollfd){.fd = paused || count == MAX_CLIENTS ? -1 : server->listening, .events = POLLIN};

    pthread_mutex_unlock(&server->lock);
    poll(sources, (nfds_t)count + 2, wake_at == INT64_MAX ? -1 : wake_at > now ? (int)(wake_at - now) : 0);
    wrist_alarm_reset(server->alarm);
    pthread_mutex_lock(&server->lock);
}

static void *serve(void *argument) {
    wrist_server *server = argument;
    struct pollfd sources[MAX_CLIENTS + 2];

    pthread_mutex_lock(&server->lock);

    while (!server->closing) {
        await_work(server, sources);

        bool has_caller = sources[server->count + 1].revents != 0;

        // Backwards, because a drop moves the last client into the gap.
        for (size_t i = server->count; i-- > 0;) {
            if (!serve_client(server, server->clients[i], sources[i].revents)) {
                drop(server, i);
            }
        }

        if (has_caller) {
            admit(server);
        }

        if (server->next_listening >= 0) {
            wrist_close(&server->listening);
            server->listening = server->next_listening;
            server->next_listening = -1;
        }
    }

    pthread_mutex_unlock(&server->lock);

    return NULL;
}

/** Takes the lock, whether or not the client is found. */
static client *lock_client(wrist_server *server, int id) {
    pthread_mutex_lock(&server->lock);

    for (size_t i = 0; id != 0 && i < server->count; i++) {
        if (server->clients[i]->id == id && !server->clients[i]->hung_up) {
            return server->clients[i];
        }
    }

    return NULL;
}

static void wake_and_unlock(wrist_server *server) {
    wrist_alarm_ring(server->alarm);
    pthread_mutex_unlock(&server->lock);
}

static void free_server(wrist_server *server) {
    while (server->count > 0) {
        drop(server, 0);
    }

    wrist_close(&server->listening);
    wrist_close(&server->next_listening);
    wrist_close(&server->alarm);
    pthread_mutex_destroy(&server->lock);
    free(server);
}

wrist_server *wrist_server_open(wrist_server_listener listener, wrist_error *error) {
    wrist_server *server = malloc(sizeof *server);
    int failure = ENOMEM;

    if (server) {
        *server = (wrist_server){.listener = listener, .lock = PTHREAD_MUTEX_INITIALIZER, .alarm = wrist_alarm_open(), .listening = -1, .next_listening = -1};
        failure = server->alarm < 0 ? errno : pthread_create(&server->thread, NULL, serve, server);

        if (!failure) {
            return server;
        }

        free_server(server);
    }

    wrist_fail(error, failure, "Cannot prepare the socket");

    return NULL;
}

void wrist_server_close(wrist_server *server) {
    pthread_mutex_lock(&server->lock);
    server->closing = true;
    wake_and_unlock(server);

    pthread_join(server->thread, NULL);
    free_server(server);
}

bool wrist_server_listen(wrist_server *server, const char *path, wrist_error *error) {
    pthread_mutex_lock(&server->lock);

    int fd = wrist_socket_listen(path);

    if (fd < 0) {
        wrist_fail(error, errno, "Cannot listen on %s", path);
    } else {
        wrist_close(&server->next_listening);
        server->next_listening = fd;
    }

    wake_and_unlock(server);

    return fd >= 0;
}

void wrist_server_reply(wrist_server *server, int id, const char *bytes, size_t length) {
    client *self = lock_client(server, id);

    // A client that has stopped reading is cut off, rather than sent replies with a gap in them.
    if (self && !wrist_backlog_add(&self->replies, bytes, length, MAX_UNREAD_BYTES)) {
        wrist_backlog_clear(&self->replies);
        self->hung_up = true;
    }

    wake_and_unlock(server);
}

void wrist_server_hang_up(wrist_server *server, int id) {
    client *self = lock_client(server, id);

    if (self) {
        self->hung_up = true;
    }

    wake_and_unlock(server);
}
