#include "child.h"
#include "system.h"

#include <dirent.h>
#include <fcntl.h>
#include <poll.h>
#include <signal.h>
#include <stdio.h>
#include <stdlib.h>
#include <string.h>
#include <sys/wait.h>
#include <unistd.h>

enum {
    GRACE_MS = 1000, // Time for a shell to save its history, or an editor its buffer.
    LONGEST_PAUSE_MS = 50,
    UNKNOWN_EXIT_CODE = 255,
};

static bool is_running(pid_t pid) {
    char path[32];
    char status[128] = {0};

    snprintf(path, sizeof path, "/proc/%d/stat", (int)pid);

    int fd = open(path, O_RDONLY | O_CLOEXEC);
    bool was_read = fd >= 0 && WRIST_RETRY(read(fd, status, sizeof status - 1)) > 0;

    wrist_close(&fd);

    // "pid (name) state ...", where the name may hold any character.
    const char *name_end = was_read ? strrchr(status, ')') : NULL;

    return name_end && strncmp(name_end, ") Z", 3) != 0;
}

static bool has_ended(pid_t child) {
    siginfo_t info = {0};

    return waitid(P_PID, (id_t)child, &info, WEXITED | WNOWAIT | WNOHANG) != 0 || info.si_pid == child;
}

/**
 * Signals each process of a session once, and tells whether any still runs. No call does this, and each job of a
 * shell has its own process group, so /proc is searched. The leader's group is reached even if that fails.
 */
static bool signal_session(pid_t session, int number) {
    bool any_running = !has_ended(session);

    kill(-session, number);

    DIR *processes = opendir("/proc");

    if (!processes) {
        return any_running;
    }

    for (struct dirent *entry; (entry = readdir(processes));) {
        pid_t pid = atoi(entry->d_name);

        if (pid <= 0 || getsid(pid) != session) {
            continue;
        }

        if (getpgid(pid) != session) {
            kill(pid, number);
        }

        any_running = any_running || is_running(pid);
    }

    closedir(processes);

    return any_running;
}

/** Repeats a signal, which catches processes forked meanwhile, until the session is empty or the grace is over. */
static void signal_until_empty(pid_t session, int number) {
    int64_t deadline = wrist_now_ms() + GRACE_MS;

    for (int pause = 1; signal_session(session, number) && wrist_now_ms() < deadline; pause *= pause < LONGEST_PAUSE_MS ? 2 : 1) {
        poll(NULL, 0, pause);
    }
}

static void close_terminal(wrist_child *child) {
    wrist_close(&child->slave);
    wrist_close(&child->master);
}

void wrist_child_await(pid_t pid) {
    siginfo_t info;

    WRIST_RETRY(waitid(P_PID, (id_t)pid, &info, WEXITED | WNOWAIT));
}

void wrist_child_end_session(wrist_child *child) {
    // The signal goes first, or a shell could take the closed terminal for the end of its input and exit with 0.
    signal_session(child->pid, SIGHUP);
    signal_session(child->pid, SIGCONT);
    close_terminal(child);

    signal_until_empty(child->pid, 0);
    signal_until_empty(child->pid, SIGKILL);
}

int wrist_child_reap(wrist_child *child) {
    int status;

    close_terminal(child);

    if (WRIST_RETRY(waitpid(child->pid, &status, 0)) < 0) {
        return UNKNOWN_EXIT_CODE;
    }

    return WIFSIGNALED(status) ? 128 + WTERMSIG(status) : WEXITSTATUS(status);
}
