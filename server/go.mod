module riverpost/server

go 1.26.8
