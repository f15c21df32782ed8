#include "values.h"

arguments arguments_of(napi_env env, napi_callback_info info) {
    arguments given;
    size_t count = MAX_ARGUMENTS;

    napi_get_cb_info(env, info, &count, given.at, NULL, NULL);

    return given;
}

int int_of(napi_env env, napi_value value) {
    int32_t number = -1;

    napi_get_value_int32(env, value, &number);

    return number;
}

byte_span bytes_of(napi_env env, napi_value buffer) {
    void *bytes = NULL;
    size_t length = 0;

    napi_get_buffer_info(env, buffer, &bytes, &length);

    return (byte_span){length > 0 ? bytes : "", length};
}

bool add_strings(napi_env env, napi_value buffers, wrist_strings *list, wrist_error *error) {
    uint32_t count = 0;

    napi_get_array_length(env, buffers, &count);

    for (uint32_t i = 0; i < count; i++) {
        napi_value buffer;

        napi_get_element(env, buffers, i, &buffer);

        byte_span text = bytes_of(env, buffer);

        if (!wrist_strings_add(list, text.bytes, text.length, error)) {
            return false;
        }
    }

    return true;
}

napi_value new_number(napi_env env, double number) {
    napi_value value = NULL;

    napi_create_double(env, number, &value);

    return value;
}

napi_value new_string(napi_env env, const char *text) {
    napi_value value = NULL;

    napi_create_string_utf8(env, text, NAPI_AUTO_LENGTH, &value);

    return value;
}

napi_value new_error(napi_env env, const wrist_error *error) {
    napi_value value = NULL;

    napi_create_error(env, new_string(env, error->code), new_string(env, error->message), &value);

    return value;
}

napi_value throw_error(napi_env env, const wrist_error *error) {
    napi_throw(env, new_error(env, error));

    return NULL;
}

napi_value throw_out_of_memory(napi_env env) {
    return throw_error(env, &(wrist_error){"ENOMEM", "Out of memory"});
}
