// A libFuzzer target for the unpacker; docs/native.md has the command. It works in a new folder under TMPDIR.
//
// An input that starts like a gzip file is used as it is. Any other is taken as a tar stream, and gets the checksums and
// the compression that a fuzzer could not guess.
#undef NDEBUG

#include "wrist.h"

#include <assert.h>
#include <limits.h>
#include <stdio.h>
#include <stdlib.h>
#include <string.h>
#include <sys/stat.h>
#include <unistd.h>
#include <zlib.h>

enum { BLOCK = 512, CHECKSUM_AT = 148, MAGIC_AT = 257, MAX_BYTES = 4096 };

static char scratch[PATH_MAX];

static void mend_checksum(unsigned char *block) {
    unsigned sum = 0;

    memset(block + CHECKSUM_AT, ' ', 8);

    for (size_t i = 0; i < BLOCK; i++) {
        sum += block[i];
    }

    snprintf((char *)block + CHECKSUM_AT, 7, "%06o", sum % 01000000);
}

static void write_archive(const char *path, const uint8_t *data, size_t size) {
    bool is_gzip = size >= 2 && data[0] == 0x1f && data[1] == 0x8b;
    gzFile file = gzopen(path, is_gzip ? "wbT" : "wb0");

    assert(file);

    if (is_gzip) {
        gzwrite(file, data, (unsigned)size);
    }

    for (size_t at = 0; !is_gzip && at < size + 3 * BLOCK; at += BLOCK) {
        unsigned char block[BLOCK] = {0};

        if (at < size) {
            memcpy(block, data + at, size - at < BLOCK ? size - at : BLOCK);
        }

        if (memcmp(block + MAGIC_AT, "ustar", 5) == 0) {
            mend_checksum(block);
        }

        gzwrite(file, block, BLOCK);
    }

    gzclose(file);
}

/** Every path is there, whatever it leads to is inside the root, and the files fit the limit. */
static void check_tree(const char *root, const wrist_strings *paths) {
    off_t total = 0;

    for (size_t i = 0; i < paths->count; i++) {
        char *path, resolved[PATH_MAX];
        struct stat status;

        assert(asprintf(&path, "%s/%s", root, paths->items[i]) > 0 && lstat(path, &status) == 0 && !(status.st_mode & 07000));
        assert(!realpath(path, resolved) || strncmp(resolved, root, strlen(root)) == 0);
        total += S_ISREG(status.st_mode) ? status.st_size : 0;
        free(path);
    }

    assert(total <= MAX_BYTES);
}

static char *in_scratch(const char *name) {
    char *path;

    assert(asprintf(&path, "%s/%s", scratch, name) > 0);

    return path;
}

int LLVMFuzzerTestOneInput(const uint8_t *data, size_t size) {
    static char *archive, *staging, *installed;
    wrist_strings written = {0};
    wrist_error error;

    if (!archive) {
        assert(realpath(getenv("TMPDIR") ? getenv("TMPDIR") : "/tmp", scratch) && mkdtemp(strcat(scratch, "/fuzz-XXXXXX")));
        archive = in_scratch("archive");
        staging = in_scratch("staging");
        installed = in_scratch("installed");
    }

    write_archive(archive, data, size);

    if (wrist_unpack(archive, staging, MAX_BYTES, (wrist_progress){0}, &written, &error)) {
        assert(wrist_move(staging, installed, written.items, written.count, &error));
        check_tree(installed, &written);
        assert(wrist_remove_files(installed, written.items, written.count, &error) && rmdir(installed) == 0);
        assert(wrist_remove_tree(staging, &error));
    } else {
        assert(strcmp(error.code, "EARCHIVE") == 0 && written.count == 0);
        rmdir(staging);
    }

    // Nothing was left behind, or written beside the target.
    assert(unlink(archive) == 0 && rmdir(scratch) == 0 && mkdir(scratch, 0700) == 0);
    wrist_strings_free(&written);

    return 0;
}
