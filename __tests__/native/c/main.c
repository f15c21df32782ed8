// checks NAME                       runs one test
// checks unpack ARCHIVE TARGET MAX  prints the code of the error, or OK
#include "check.h"

#include <dirent.h>
#include <sys/prctl.h>
#include <sys/stat.h>
#include <sys/wait.h>

enum { MAX_TESTS = 64, NOBODY = 65534 };

static struct {
    const char *name;
    void (*run)(void);
} tests[MAX_TESTS];

static size_t test_count;

void declare_test(const char *name, void (*run)(void)) {
    CHECK(test_count < MAX_TESTS);
    tests[test_count].name = name;
    tests[test_count++].run = run;
}

int count_entries(const char *folder) {
    DIR *listing = opendir(folder);
    int count = -2;

    CHECK(listing);

    while (readdir(listing)) {
        count++;
    }

    closedir(listing);

    return count;
}

bool exists(const char *path) {
    struct stat status;

    return lstat(path, &status) == 0;
}

void give_up_root(void) {
    if (getuid() == 0) {
        CHECK(chmod(".", 0777) == 0 && setgid(NOBODY) == 0 && setuid(NOBODY) == 0);
        CHECK(prctl(PR_SET_DUMPABLE, 1) == 0); // LeakSanitizer traces the process.
    }
}

/** No test may leave a descriptor, a thread or a child, not even a zombie. */
static void run_test(void (*run)(void)) {
    int descriptors = count_entries("/proc/self/fd");
    int threads = count_entries("/proc/self/task");

    run();

    EVENTUALLY(count_entries("/proc/self/task") == threads);
    CHECK(count_entries("/proc/self/fd") == descriptors);
    CHECK(waitpid(-1, NULL, WNOHANG) == -1 && errno == ECHILD);
}

int main(int count, char **arguments) {
    if (count == 5 && strcmp(arguments[1], "unpack") == 0) {
        wrist_strings written = {0};
        wrist_error error;

        puts(wrist_unpack(arguments[2], arguments[3], atof(arguments[4]), (wrist_progress){0}, &written, &error) ? "OK" : error.code);
        wrist_strings_free(&written);

        return 0;
    }

    for (size_t i = 0; count == 2 && i < test_count; i++) {
        if (strcmp(tests[i].name, arguments[1]) == 0) {
            run_test(tests[i].run);

            return 0;
        }
    }

    return 2;
}
