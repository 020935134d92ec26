import io

import openpyxl
from django.core.files.uploadedfile import SimpleUploadedFile


def post_file(client, route, content, **fields):
    file = SimpleUploadedFile("centres", content.encode() if isinstance(content, str) else content)
    return client.post(f"/imports/{route}", {"file": file, **fields}, format="multipart")


def get_preview(client, content):
    """Preview the file with the suggested columns."""
    indexes = post_file(client, "columns", content).json()["suggestedIndexes"]
    return post_file(client, "preview", content, **indexes).json()


def list_records(preview):
    """Return the planned centres without their random ids."""
    return [{**centre["record"], "id": None} for centre in preview["centres"]]


def list_problems(preview):
    return [(problem["rowNumber"], problem["field"], problem["code"]) for problem in preview["problems"]]


def build_workbook(*sheets, code_format=None):
    workbook = openpyxl.Workbook()
    workbook.remove(workbook.active)
    for rows in sheets:
        sheet = workbook.create_sheet()
        for row in rows:
            sheet.append(row)
        if code_format:
            for cell in sheet["A"]:
                cell.number_format = code_format
    stream = io.BytesIO()
    workbook.save(stream)
    return stream.getvalue()
