#include "file_job.h"
#include "channel.h"

#include <stdlib.h>

typedef struct {
    wrist_file_call call;
    napi_ref contents_owner;

    bool succeeded;
    wrist_strings written;
    wrist_error error;

    napi_threadsafe_function progress;
    napi_async_work work;
    napi_deferred promise;
} file_job;

static void on_progress(void *channel, double fraction) {
    channel_send_number(channel, "progress", 0, fraction);
}

static void execute(napi_env env, void *data) {
    file_job *job = data;

    (void)env;
    job->succeeded = wrist_run_file_call(&job->call, &job->written, &job->error);
}

static napi_value new_array(napi_env env, const wrist_strings *list) {
    napi_value array = NULL;

    napi_create_array(env, &array);

    for (uint32_t i = 0; i < list->count; i++) {
        napi_set_element(env, array, i, new_string(env, list->items[i]));
    }

    return array;
}

static void settle(napi_env env, void *data, void *hint) {
    file_job *job = data;

    (void)hint;

    if (job->succeeded) {
        napi_resolve_deferred(env, job->promise, new_array(env, &job->written));
    } else {
        napi_reject_deferred(env, job->promise, new_error(env, &job->error));
    }

    if (job->contents_owner) {
        napi_delete_reference(env, job->contents_owner);
    }

    wrist_strings_free(&job->call.paths);
    wrist_strings_free(&job->written);
    free(job);
}

/** The promise is settled when the channel has drained, so that no progress comes after it. */
static void complete(napi_env env, napi_status status, void *data) {
    file_job *job = data;

    (void)status;
    napi_delete_async_work(env, job->work);
    napi_release_threadsafe_function(job->progress, napi_tsfn_release);
}

napi_value run_file_job(napi_env env, napi_callback_info info) {
    arguments given = arguments_of(env, info);
    file_job *job = calloc(1, sizeof *job);
    napi_value promise;

    if (!job || !(job->progress = channel_open(env, given.at[3], settle, job))) {
        free(job);

        return throw_out_of_memory(env);
    }

    job->call.progress = (wrist_progress){on_progress, job->progress};
    napi_create_promise(env, &job->promise, &promise);
    napi_get_value_string_utf8(env, given.at[0], job->call.name, sizeof job->call.name, NULL);

    if (napi_get_value_double(env, given.at[2], &job->call.max_bytes) != napi_ok) {
        byte_span contents = bytes_of(env, given.at[2]);

        job->call.contents = contents.bytes;
        job->call.contents_length = contents.length;
        napi_create_reference(env, given.at[2], 1, &job->contents_owner);
    }

    if (add_strings(env, given.at[1], &job->call.paths, &job->error)) {
        napi_create_async_work(env, NULL, given.at[0], execute, complete, job, &job->work);
        napi_queue_async_work(env, job->work);
    } else {
        napi_release_threadsafe_function(job->progress, napi_tsfn_release);
    }

    return promise;
}
