// Values between JavaScript and the core. Text comes in as Buffers of UTF-8.
#ifndef WRIST_NODE_VALUES_H
#define WRIST_NODE_VALUES_H

#include "wrist.h"

#include <node_api.h>

enum { MAX_ARGUMENTS = 8 };

typedef struct {
    napi_value at[MAX_ARGUMENTS];
} arguments;

typedef struct {
    const char *bytes;
    size_t length;
} byte_span;

arguments arguments_of(napi_env env, napi_callback_info info);

int int_of(napi_env env, napi_value value);

/** A Buffer's bytes, valid until the call returns. */
byte_span bytes_of(napi_env env, napi_value buffer);

/** Adds each Buffer of an array to `list`. */
bool add_strings(napi_env env, napi_value buffers, wrist_strings *list, wrist_error *error);

napi_value new_number(napi_env env, double number);
napi_value new_string(napi_env env, const char *text);
napi_value new_error(napi_env env, const wrist_error *error);

/** These return NULL, for the callback to return. */
napi_value throw_error(napi_env env, const wrist_error *error);
napi_value throw_out_of_memory(napi_env env);

#endif
