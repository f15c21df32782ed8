#include "resolver.h"
#include "system.h"

#include <arpa/inet.h>
#include <netdb.h>
#include <netinet/in.h>
#include <stdatomic.h>
#include <stdlib.h>
#include <string.h>
#include <sys/socket.h>
#include <unistd.h>

enum {
    FAMILY_AT = sizeof "resolve " - 1,
    NAME_AT = FAMILY_AT + 2,
    MAX_NAME = 255,
    MAX_LOOKUPS = 64,
    MAX_ANSWER_BYTES = 4096,
};

typedef struct {
    int client;
    int family;
    char name[MAX_NAME + 1];
} lookup;

static atomic_int lookups;

/** An answer always fits in a fresh socket's buffer. */
static void answer(int client, const char *text) {
    send(client, text, strlen(text), MSG_NOSIGNAL);
    close(client);
}

static const char *describe_failure(int status) {
    switch (status) {
    case EAI_NONAME:
    case EAI_NODATA:
    case EAI_ADDRFAMILY:
        return "error NONAME\n";
    case EAI_AGAIN:
        return "error AGAIN\n";
    default:
        return "error FAIL\n";
    }
}

static void list_addresses(const struct addrinfo *each, char *text) {
    for (size_t length = 0; each && length + INET6_ADDRSTRLEN < MAX_ANSWER_BYTES; each = each->ai_next) {
        const void *socket_address = each->ai_addr;
        const void *address = each->ai_family == AF_INET ? (const void *)&((const struct sockaddr_in *)socket_address)->sin_addr
                                                         : (const void *)&((const struct sockaddr_in6 *)socket_address)->sin6_addr;

        if (inet_ntop(each->ai_family, address, text + length, INET6_ADDRSTRLEN)) {
            length += strlen(text + length);
            text[length++] = '\n';
        }
    }
}

static void *look_up(void *argument) {
    lookup request = *(lookup *)argument;
    struct addrinfo hints = {.ai_family = request.family, .ai_socktype = SOCK_STREAM};
    struct addrinfo *found;
    char text[MAX_ANSWER_BYTES] = {0};

    free(argument);

    int status = getaddrinfo(request.name, NULL, &hints, &found);

    if (status == 0) {
        list_addresses(found, text);
        freeaddrinfo(found);
    }

    atomic_fetch_sub(&lookups, 1);
    answer(request.client, status == 0 ? text : describe_failure(status));

    return NULL;
}

bool wrist_is_lookup(const char *line, size_t length) {
    return length >= NAME_AT && memcmp(line, "resolve ", FAMILY_AT) == 0 && memchr("460", line[FAMILY_AT], 3) && line[FAMILY_AT + 1] == ' ';
}

void wrist_resolve(int client, const char *line, size_t length) {
    size_t name_length = length - NAME_AT;

    if (name_length == 0 || name_length > MAX_NAME || memchr(line, '\0', length)) {
        answer(client, describe_failure(EAI_NONAME));

        return;
    }

    lookup *request = atomic_fetch_add(&lookups, 1) < MAX_LOOKUPS ? calloc(1, sizeof *request) : NULL;

    if (request) {
        request->client = client;
        request->family = line[FAMILY_AT] == '4' ? AF_INET : line[FAMILY_AT] == '6' ? AF_INET6 : AF_UNSPEC;
        memcpy(request->name, line + NAME_AT, name_length);
    }

    if (!request || wrist_run_detached(look_up, request) != 0) {
        free(request);
        atomic_fetch_sub(&lookups, 1);
        answer(client, describe_failure(EAI_AGAIN));
    }
}
