"""Helpers shared by the tests, the benchmarks and the development entry point."""
