// Runs the core's blocking file calls on Node's thread pool.
#ifndef WRIST_NODE_FILE_JOB_H
#define WRIST_NODE_FILE_JOB_H

#include "values.h"

/** runFileJob(name, paths, detail, onProgress) -> Promise<string[]>. `detail` is unpack's byte limit, or writeFile's Buffer. */
napi_value run_file_job(napi_env env, napi_callback_info info);

#endif
