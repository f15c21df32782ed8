#include "channel.h"

#include <stdlib.h>
#include <string.h>

typedef struct {
    const char *name;
    int id;
    bool has_bytes;
    double number;
    size_t length;
    char bytes[];
} event;

static void deliver(napi_env env, napi_value listener, void *context, void *data) {
    event *sent = data;

    (void)context;

    // There is no env when Node is stopping.
    if (env) {
        napi_value values[] = {new_string(env, sent->name), new_number(env, sent->id), new_number(env, sent->number)};

        if (sent->has_bytes) {
            napi_create_buffer_copy(env, sent->length, sent->bytes, NULL, &values[2]);
        }

        napi_call_function(env, listener, listener, 3, values, NULL);
    }

    free(sent);
}

static void post(napi_threadsafe_function channel, const event *header, const char *bytes) {
    event *copy = malloc(sizeof *copy + header->length);

    if (!copy) {
        napi_fatal_error("wristcore", NAPI_AUTO_LENGTH, "Out of memory", NAPI_AUTO_LENGTH);
    }

    *copy = *header;
    memcpy(copy->bytes, bytes, header->length);

    if (napi_call_threadsafe_function(channel, copy, napi_tsfn_nonblocking) != napi_ok) {
        free(copy);
    }
}

napi_threadsafe_function channel_open(napi_env env, napi_value listener, napi_finalize finalize, void *owner) {
    napi_threadsafe_function channel = NULL;

    napi_create_threadsafe_function(env, listener, NULL, new_string(env, "wristcore"), 0, 1, owner, finalize, NULL, deliver, &channel);

    return channel;
}

void channel_send_bytes(napi_threadsafe_function channel, const char *name, int id, const char *bytes, size_t length) {
    post(channel, &(event){.name = name, .id = id, .has_bytes = true, .length = length}, bytes);
}

void channel_send_number(napi_threadsafe_function channel, const char *name, int id, double number) {
    post(channel, &(event){.name = name, .id = id, .number = number}, "");
}
