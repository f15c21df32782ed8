#include "file_job.h"
#include "channel.h"

#include <errno.h>
#include <stdlib.h>
#include <string.h>

typedef struct {
    char name[16];
    wrist_strings paths;
    double max_bytes;
    byte_span contents;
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

static bool run(file_job *job) {
    char **paths = job->paths.items;
    size_t count = job->paths.count;
    wrist_error *error = &job->error;

    if (strcmp(job->name, "unpack") == 0) {
        return wrist_unpack(paths[0], paths[1], job->max_bytes, (wrist_progress){on_progress, job->progress}, &job->written, error);
    } else if (strcmp(job->name, "move") == 0) {
        return wrist_move(paths[0], paths[1], paths + 2, count - 2, error);
    } else if (strcmp(job->name, "removeFiles") == 0) {
        return wrist_remove_files(paths[0], paths + 1, count - 1, error);
    } else if (strcmp(job->name, "removeTree") == 0) {
        return wrist_remove_tree(paths[0], error);
    } else if (strcmp(job->name, "makeDirectory") == 0) {
        return wrist_make_directory(paths[0], error);
    } else if (strcmp(job->name, "link") == 0) {
        return wrist_link(paths[0], paths[1], error);
    } else if (strcmp(job->name, "writeFile") == 0) {
        return wrist_write_file(paths[0], job->contents.bytes, job->contents.length, error);
    }

    return wrist_fail(error, ENOSYS, "Cannot run %s", job->name);
}

static void execute(napi_env env, void *data) {
    file_job *job = data;

    (void)env;
    job->succeeded = run(job);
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

    wrist_strings_free(&job->paths);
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

    napi_create_promise(env, &job->promise, &promise);
    napi_get_value_string_utf8(env, given.at[0], job->name, sizeof job->name, NULL);

    if (napi_get_value_double(env, given.at[2], &job->max_bytes) != napi_ok) {
        job->contents = bytes_of(env, given.at[2]);
        napi_create_reference(env, given.at[2], 1, &job->contents_owner);
    }

    if (add_strings(env, given.at[1], &job->paths, &job->error)) {
        napi_create_async_work(env, NULL, given.at[0], execute, complete, job, &job->work);
        napi_queue_async_work(env, job->work);
    } else {
        napi_release_threadsafe_function(job->progress, napi_tsfn_release);
    }

    return promise;
}
