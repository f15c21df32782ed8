#include "gzip.h"
#include "error.h"
#include "system.h"

#include <fcntl.h>
#include <sys/stat.h>
#include <unistd.h>

enum { BUFFER_BYTES = 64 * 1024 };

/** Explains a read that came up short. */
static bool fail(wrist_gzip *gzip, wrist_error *error) {
    int number = errno;
    int status;

    gzerror(gzip->stream, &status);

    if (status == Z_ERRNO || status == Z_MEM_ERROR) {
        return wrist_fail(error, status == Z_ERRNO ? number : ENOMEM, "Cannot read the archive");
    }

    return wrist_refuse_archive(error, status == Z_DATA_ERROR ? "is damaged" : "is cut short", NULL);
}

bool wrist_gzip_open(wrist_gzip *gzip, const char *path, wrist_error *error) {
    struct stat status;

    // Without O_NONBLOCK, opening a FIFO would wait for ever.
    *gzip = (wrist_gzip){.fd = open(path, O_RDONLY | O_NONBLOCK | O_CLOEXEC)};

    if (gzip->fd < 0 || fstat(gzip->fd, &status) != 0 || !(gzip->stream = gzdopen(gzip->fd, "rb"))) {
        wrist_close(&gzip->fd);

        return wrist_fail(error, errno, "Cannot open %s", path);
    }

    gzip->size = (double)status.st_size;
    gzbuffer(gzip->stream, BUFFER_BYTES);

    // zlib would pass any other format through, with no checksum.
    if (!S_ISREG(status.st_mode) || gzdirect(gzip->stream)) {
        wrist_gzip_close(gzip);

        return wrist_refuse_archive(error, "is not a gzip file", NULL);
    }

    return true;
}

void wrist_gzip_close(wrist_gzip *gzip) {
    gzclose(gzip->stream);
}

bool wrist_gzip_read(wrist_gzip *gzip, void *bytes, size_t length, wrist_error *error) {
    return gzread(gzip->stream, bytes, (unsigned)length) == (int)length || fail(gzip, error);
}

bool wrist_gzip_finish(wrist_gzip *gzip, size_t limit, wrist_error *error) {
    char padding[4096];
    size_t passed = 0;
    int length;
    int status;

    while ((length = gzread(gzip->stream, padding, sizeof padding)) > 0) {
        passed += (size_t)length;

        if (passed > limit) {
            return wrist_refuse_archive(error, "goes on after its end", NULL);
        }
    }

    gzerror(gzip->stream, &status);

    return status == Z_OK || fail(gzip, error);
}

double wrist_gzip_fraction(const wrist_gzip *gzip) {
    return (double)lseek(gzip->fd, 0, SEEK_CUR) / gzip->size;
}
