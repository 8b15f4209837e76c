"""Usage: exec_with_env ENV_FILE COMMAND... Variables that are already set take precedence."""

import os
import sys

import environ

if __name__ == "__main__":
    _, env_file, *command = sys.argv
    environ.Env.read_env(env_file)
    os.execv(command[0], command)
