// Reads a gzip file in exact amounts.
#ifndef WRIST_GZIP_H
#define WRIST_GZIP_H

#include "wrist.h"

#include <zlib.h>

typedef struct {
    gzFile stream;
    int fd;
    double size;
} wrist_gzip;

/** A file that failed to open needs no closing. */
bool wrist_gzip_open(wrist_gzip *gzip, const char *path, wrist_error *error);
void wrist_gzip_close(wrist_gzip *gzip);

bool wrist_gzip_read(wrist_gzip *gzip, void *bytes, size_t length, wrist_error *error);

/** Reads to the end, which is where the checksum is, passing over at most `limit` bytes. */
bool wrist_gzip_finish(wrist_gzip *gzip, size_t limit, wrist_error *error);

/** How much of the file has been read, from 0 to 1. */
double wrist_gzip_fraction(const wrist_gzip *gzip);

#endif
