// Carries events, in order, from the core's threads to a JavaScript function (name, id, detail).
#ifndef WRIST_NODE_CHANNEL_H
#define WRIST_NODE_CHANNEL_H

#include "values.h"

/** The channel keeps Node running until it is released. `finalize` is then called with `owner`, as it is if Node stops first. */
napi_threadsafe_function channel_open(napi_env env, napi_value listener, napi_finalize finalize, void *owner);

/** `name` must be a literal. The bytes are copied, and arrive as a Buffer. */
void channel_send_bytes(napi_threadsafe_function channel, const char *name, int id, const char *bytes, size_t length);
void channel_send_number(napi_threadsafe_function channel, const char *name, int id, double number);

#endif
