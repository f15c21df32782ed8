#include "check.h"

#include <poll.h>
#include <stdatomic.h>
#include <sys/socket.h>
#include <sys/stat.h>
#include <sys/un.h>
#include <sys/wait.h>

static wrist_server *server;
static wrist_error error;
static atomic_int last_request;

/** Answers at once, except a request to "hold". */
static void on_request(void *context, int id, const char *line, size_t length) {
    CHECK(context == &server);

    if (length != 4 || memcmp(line, "hold", 4) != 0) {
        wrist_server_reply(server, id, line, length);
        wrist_server_hang_up(server, id);
    }

    last_request = id;
}

static void serve(void) {
    CHECK((server = wrist_server_open((wrist_server_listener){on_request, &server}, &error)) && wrist_server_listen(server, "app.sock", &error));
}

static int ask(const char *text) {
    struct sockaddr_un address = {.sun_family = AF_UNIX, .sun_path = "app.sock"};
    int fd = socket(AF_UNIX, SOCK_STREAM, 0);

    CHECK(connect(fd, (struct sockaddr *)&address, sizeof address) == 0);
    send(fd, text, strlen(text), MSG_NOSIGNAL);

    return fd;
}

/** Reads to the end, and closes. */
static bool answers(int fd, const char *expected) {
    char text[256] = {0};

    recv(fd, text, sizeof text - 1, MSG_WAITALL);
    close(fd);

    return strcmp(text, expected) == 0;
}

TEST(each_outcome_of_a_lookup_has_its_answer) {
    serve();

    CHECK(answers(ask("resolve 6 ::1\n"), "::1\n"));
    CHECK(answers(ask("resolve 0 unknown\n"), "error NONAME\n"));
    CHECK(answers(ask("resolve 0 again\n"), "error AGAIN\n"));
    CHECK(answers(ask("resolve 0 broken\n"), "error FAIL\n"));
    wrist_server_close(server);
}

TEST(slow_lookups_are_bounded_and_hold_up_neither_requests_nor_closing) {
    enum { MAX_LOOKUPS = 64 };

    int slow[MAX_LOOKUPS];

    serve();

    for (int i = 0; i < MAX_LOOKUPS; i++) {
        slow[i] = ask("resolve 4 slow\n");
    }

    CHECK(answers(ask("hello\n"), "hello"));
    CHECK(answers(ask("resolve 4 slow\n"), "error AGAIN\n"));
    wrist_server_close(server);
    release_lookups();

    for (int i = 0; i < MAX_LOOKUPS; i++) {
        CHECK(answers(slow[i], "127.0.0.2\n"));
    }
}

TEST(clients_beyond_the_limit_wait_their_turn) {
    enum { CLIENTS = 100 };

    int clients[CLIENTS];

    serve();

    for (int i = 0; i < CLIENTS; i++) {
        clients[i] = ask("hold\n");
    }

    for (int id = 1; id <= CLIENTS; id++) {
        EVENTUALLY(last_request >= id);
        wrist_server_reply(server, id, "done", 4);
        wrist_server_hang_up(server, id);
        CHECK(answers(clients[id - 1], "done"));
    }

    wrist_server_close(server);
}

TEST(a_client_that_stops_reading_is_cut_off) {
    static const char REPLY[1024 * 1024];

    serve();

    struct pollfd client = {.fd = ask("hold\n")};

    EVENTUALLY(last_request == 1);

    for (int i = 0; i < 12; i++) {
        wrist_server_reply(server, 1, REPLY, sizeof REPLY);
    }

    CHECK(poll(&client, 1, 30000) == 1 && (client.revents & POLLHUP));
    close(client.fd);
    wrist_server_close(server);
}

TEST(clients_that_leave_are_freed_and_closing_drops_the_rest) {
    serve();

    int descriptors = count_entries("/proc/self/fd");

    close(ask("half a line"));
    close(ask("hold\n"));
    EVENTUALLY(last_request == 1 && count_entries("/proc/self/fd") == descriptors);
    wrist_server_reply(server, 1, "late", 4);

    int waiting = ask("hold\n");

    EVENTUALLY(last_request == 2);
    wrist_server_close(server);
    CHECK(answers(waiting, ""));
}

TEST(as_root_another_user_gets_no_answer_even_past_the_file_modes) {
    int status;

    serve();
    CHECK(chmod("app.sock", 0777) == 0);

    pid_t stranger = fork();

    if (stranger == 0) {
        give_up_root();
        _exit(answers(ask("hello\n"), "") ? 0 : 1);
    }

    CHECK(waitpid(stranger, &status, 0) == stranger && status == 0 && last_request == 0);
    wrist_server_close(server);
}
