"""One module per command. Each has `add_arguments` and `run_command`."""
